/** Returns a version 4 UUID from `getRandom`, which gives numbers in [0, 1) and may be seeded. */
export function createUuid(getRandom: () => number = Math.random): string {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    Math.floor(getRandom() * 16).toString(16),
  );
}
