/** Describes how `actualNames` differs from `expectedNames`, calling each name a `kind`. */
export function compareNames(
  kind: string,
  actualNames: string[],
  expectedNames: string[],
): string[] {
  return [
    ...[...new Set(actualNames)]
      .filter(name => !expectedNames.includes(name))
      .map(name => `Unexpected ${kind}: ${name}.`),
    ...expectedNames
      .filter(name => !actualNames.includes(name))
      .map(name => `Missing ${kind}: ${name}.`),
  ];
}
