export {createAccountJson} from './accountJson';
export {createRecordsCsv} from './recordsCsv';
export type {ExportFile} from './snapshot';
