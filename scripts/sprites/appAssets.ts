import {getSize, toSvgPath, type Grid} from './grid';
import type {OutputFile} from './outputs';
import {renderGrid} from './raster';
import {BADGE_GRID_SIZE, type Palette, type Sources} from './sources';

const OUTPUT_DIRECTORY = 'src/assets/generated';
export const IMAGE_DIRECTORY = `${OUTPUT_DIRECTORY}/images`;

const BADGE_SIZES_PT = [24, 48, 72, 144];
const DENSITIES = [1, 2, 3];

export function createAppAssets(sources: Sources): OutputFile[] {
  return [
    ...createBadgeImages(sources),
    createBadgePixels(sources),
    createIconPaths(sources),
    ...createSpriteImages(sources),
  ];
}

/** Renders `name.png`, `name@2x.png` and `name@3x.png`. */
export function renderDensities(
  basePath: string,
  grid: Grid,
  palette: Palette,
  pointsPerPixel: number,
): OutputFile[] {
  return DENSITIES.map(density => ({
    filePath: `${basePath}${density === 1 ? '' : `@${density}x`}.png`,
    image: renderGrid(grid, palette, pointsPerPixel * density),
  }));
}

function createBadgeImages({badges, palette}: Sources): OutputFile[] {
  const images = [...badges].flatMap(([id, grid]) =>
    BADGE_SIZES_PT.flatMap(size =>
      renderDensities(
        `${IMAGE_DIRECTORY}/${id}_${size}pt`,
        grid,
        palette,
        size / BADGE_GRID_SIZE,
      ),
    ),
  );
  const entries = [...badges.keys()].flatMap(id => [
    `  ${id}: {`,
    ...BADGE_SIZES_PT.map(
      size => `    ${size}: require('./images/${id}_${size}pt.png'),`,
    ),
    '  },',
  ]);
  return [
    ...images,
    createModule('badgeImages', [
      `export type BadgeSize = ${BADGE_SIZES_PT.join(' | ')};`,
      '',
      'export const badgeImages: Record<string, Record<BadgeSize, number>> = {',
      ...entries,
      '};',
    ]),
  ];
}

function createBadgePixels({badges, palette}: Sources): OutputFile {
  const formatJson = (value: object) => JSON.stringify(value, null, 2);
  return createModule('badgePixels', [
    `export const palette: Record<string, string> = ${formatJson(palette)};`,
    '',
    '/** Rows of `palette` keys, outline included; "." is transparent. */',
    `export const badgePixels: Record<string, readonly string[]> = ${formatJson(Object.fromEntries(badges))};`,
  ]);
}

function createIconPaths({icons}: Sources): OutputFile {
  return createModule('iconPaths', [
    formatUnionType('IconName', [...icons.keys()]),
    '',
    '/** SVG path data for the view box "0 0 12 12". */',
    'export const iconPaths: Record<IconName, string> = {',
    ...[...icons].map(([name, grid]) => `  ${name}: '${toSvgPath(grid)}',`),
    '};',
  ]);
}

function createSpriteImages({scenes, palette}: Sources): OutputFile[] {
  const images = [...scenes].flatMap(([name, {grid, pointsPerPixel}]) =>
    renderDensities(
      `${IMAGE_DIRECTORY}/${name}`,
      grid,
      palette,
      pointsPerPixel,
    ),
  );
  const entries = [...scenes].map(([name, {grid, pointsPerPixel}]) => {
    const {width, height} = getSize(grid);
    return `  ${name}: {source: require('./images/${name}.png'), width: ${width * pointsPerPixel}, height: ${height * pointsPerPixel}},`;
  });
  return [
    ...images,
    createModule('spriteImages', [
      formatUnionType('SpriteName', [...scenes.keys()]),
      '',
      '/** `width` and `height` are in points. */',
      'export const spriteImages: Record<SpriteName, {source: number; width: number; height: number}> = {',
      ...entries,
      '};',
    ]),
  ];
}

function formatUnionType(typeName: string, members: string[]): string {
  return `export type ${typeName} =${members.map(member => `\n  | '${member}'`).join('')};`;
}

function createModule(name: string, lines: string[]): OutputFile {
  const header =
    '// Generated from art/ by `npm run generate:sprites`. Do not edit.';
  return {
    filePath: `${OUTPUT_DIRECTORY}/${name}.ts`,
    text: [header, '', ...lines, ''].join('\n'),
  };
}
