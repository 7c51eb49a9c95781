import type {book as english} from '../en/book';

export const book: typeof english = {};
