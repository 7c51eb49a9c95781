import type {recordForm as english} from '../en/recordForm';

export const recordForm: typeof english = {};
