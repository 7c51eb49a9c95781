/** Rows of equal length, one palette character per pixel. */
export type Grid = readonly string[];

export interface Layer {
  grid: Grid;
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export const TRANSPARENT = '.';
const OUTLINE = 'k';

export function parseGrid(
  text: string,
  colorKeys: readonly string[],
  fileName: string,
): Grid {
  const grid = text.trimEnd().split(/\r?\n/);
  const {width} = getSize(grid);
  grid.forEach((row, rowIndex) => {
    const location = `${fileName}:${rowIndex + 1}`;
    if (row.length !== width) {
      throw new Error(
        `${location}: expected ${width} columns, found ${row.length}`,
      );
    }
    const unknownKey = [...row].find(
      key => key !== TRANSPARENT && !colorKeys.includes(key),
    );
    if (unknownKey) {
      throw new Error(`${location}: unknown color key "${unknownKey}"`);
    }
  });
  return grid;
}

export function getSize(grid: Grid): Size {
  return {width: grid[0]?.length ?? 0, height: grid.length};
}

/** Returns TRANSPARENT for coordinates outside the grid. */
function getPixel(grid: Grid, x: number, y: number): string {
  return grid[y]?.[x] ?? TRANSPARENT;
}

export function createGrid(
  {width, height}: Size,
  getKey: (x: number, y: number) => string,
): Grid {
  return Array.from({length: height}, (_row, y) =>
    Array.from({length: width}, (_column, x) => getKey(x, y)).join(''),
  );
}

/** Fills each transparent pixel that shares an edge with an opaque pixel. */
export function addOutline(grid: Grid): Grid {
  const isOpaque = (x: number, y: number) =>
    getPixel(grid, x, y) !== TRANSPARENT;
  return createGrid(getSize(grid), (x, y) => {
    if (isOpaque(x, y)) {
      return getPixel(grid, x, y);
    }
    const hasOpaqueNeighbor =
      isOpaque(x - 1, y) ||
      isOpaque(x + 1, y) ||
      isOpaque(x, y - 1) ||
      isOpaque(x, y + 1);
    return hasOpaqueNeighbor ? OUTLINE : TRANSPARENT;
  });
}

/** Draws `layers` from back to front and clips them to `size`. */
export function composeLayers(size: Size, layers: readonly Layer[]): Grid {
  return createGrid(
    size,
    (x, y) =>
      layers
        .map(layer => getPixel(layer.grid, x - layer.x, y - layer.y))
        .findLast(key => key !== TRANSPARENT) ?? TRANSPARENT,
  );
}

export function hasTransparentMargin(grid: Grid): boolean {
  const border = [
    grid.at(0),
    grid.at(-1),
    ...grid.flatMap(row => [row.at(0), row.at(-1)]),
  ].join('');
  return [...border].every(key => key === TRANSPARENT);
}

/** Returns SVG path data with one rectangle per horizontal run of pixels. */
export function toSvgPath(grid: Grid): string {
  return grid
    .flatMap((row, y) =>
      [...row.matchAll(/[^.]+/g)].map(
        ({0: run, index}) => `M${index} ${y}h${run.length}v1h-${run.length}z`,
      ),
    )
    .join('');
}
