export const recordForm = {};
