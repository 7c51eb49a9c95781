import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {z} from 'zod';
import {
  addOutline,
  composeLayers,
  getSize,
  hasTransparentMargin,
  parseGrid,
  type Grid,
} from './grid';

/** Maps a color key to `#rrggbb`. */
export type Palette = Record<string, string>;

export interface Scene {
  grid: Grid;
  pointsPerPixel: number;
}

/** The content of the art directory, keyed by file name without extension. */
export interface Sources {
  palette: Palette;
  badges: Map<string, Grid>;
  icons: Map<string, Grid>;
  scenes: Map<string, Scene>;
}

export const BADGE_GRID_SIZE = 24;
const ICON_GRID_SIZE = 12;
export const ICON_KEY = '#';

const paletteSchema = z.record(
  z.string().length(1),
  z.string().regex(/^#[0-9a-f]{6}$/),
);

const sceneSchema = z.strictObject({
  width: z.int().positive(),
  height: z.int().positive(),
  pointsPerPixel: z.int().positive(),
  layers: z.array(
    z.strictObject({
      grid: z.string(),
      x: z.int(),
      y: z.int(),
      outline: z.boolean().default(true),
    }),
  ),
});

export function loadSources(artDirectory: string): Sources {
  const palette = readJson(
    path.join(artDirectory, 'palette.json'),
    paletteSchema,
  );
  const colorKeys = Object.keys(palette);
  return {
    palette,
    badges: loadFiles(path.join(artDirectory, 'badges'), '.txt', filePath =>
      outlineGrid(
        readSquareGrid(filePath, colorKeys, BADGE_GRID_SIZE),
        filePath,
      ),
    ),
    icons: loadFiles(path.join(artDirectory, 'icons'), '.txt', filePath =>
      readSquareGrid(filePath, [ICON_KEY], ICON_GRID_SIZE),
    ),
    scenes: loadFiles(path.join(artDirectory, 'scenes'), '.json', filePath =>
      readScene(filePath, colorKeys),
    ),
  };
}

function loadFiles<Value>(
  directory: string,
  extension: string,
  readValue: (filePath: string) => Value,
): Map<string, Value> {
  return new Map(
    readdirSync(directory)
      .filter(fileName => fileName.endsWith(extension))
      .sort()
      .map(fileName => [
        path.basename(fileName, extension),
        readValue(path.join(directory, fileName)),
      ]),
  );
}

function readJson<Value>(filePath: string, schema: z.ZodType<Value>): Value {
  const result = schema.safeParse(JSON.parse(readFileSync(filePath, 'utf8')));
  if (!result.success) {
    throw new Error(`${filePath}: ${z.prettifyError(result.error)}`);
  }
  return result.data;
}

function readGrid(filePath: string, colorKeys: string[]): Grid {
  return parseGrid(readFileSync(filePath, 'utf8'), colorKeys, filePath);
}

function readSquareGrid(
  filePath: string,
  colorKeys: string[],
  expectedSize: number,
): Grid {
  const grid = readGrid(filePath, colorKeys);
  const {width, height} = getSize(grid);
  if (width !== expectedSize || height !== expectedSize) {
    throw new Error(
      `${filePath}: expected ${expectedSize} x ${expectedSize} pixels, found ${width} x ${height}`,
    );
  }
  return grid;
}

function outlineGrid(grid: Grid, filePath: string): Grid {
  if (!hasTransparentMargin(grid)) {
    throw new Error(
      `${filePath}: the outline requires a transparent margin of 1 pixel`,
    );
  }
  return addOutline(grid);
}

function readScene(filePath: string, colorKeys: string[]): Scene {
  const scene = readJson(filePath, sceneSchema);
  const layers = scene.layers.map(layer => {
    const gridPath = path.join(path.dirname(filePath), layer.grid);
    const grid = readGrid(gridPath, colorKeys);
    return {...layer, grid: layer.outline ? outlineGrid(grid, gridPath) : grid};
  });
  return {
    grid: composeLayers(scene, layers),
    pointsPerPixel: scene.pointsPerPixel,
  };
}
