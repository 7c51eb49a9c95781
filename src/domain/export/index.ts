export {createAccountJson} from './accountJson';
export {createRecordsCsv} from './recordsCsv';
export type {AccountSnapshot, ExportFile, SnapshotRecord} from './snapshot';
