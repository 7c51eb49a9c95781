import type {regions as english} from '../en/regions';

export const regions: typeof english = {};
