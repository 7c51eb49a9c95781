export * from './credentials';
export * from './distance';
export * from './recordDraft';
export * from './recordFields';
export {countSavedLength} from './text';
