export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24} as const;

/** The width of a border and of one corner step, in points. */
export const pixelUnit = 2;

export const minTouchSize = 44;
