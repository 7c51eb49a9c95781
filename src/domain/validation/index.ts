export * from './credentials';
export * from './distance';
export * from './recordDraft';
export * from './recordFields';
export type {ParseResult} from './result';
export {countSavedLength} from './text';
