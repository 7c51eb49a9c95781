import {PNG} from 'pngjs';
import {getSize, type Grid} from './grid';
import type {OutputFile} from './outputs';
import {drawLayer, fillRectangle} from './raster';
import {ICON_KEY, type Palette, type Sources} from './sources';

export const CONTACT_SHEET_DIRECTORY = 'build/contact-sheets';

const SHEET_WIDTH = 1440;
const CELL_PADDING = 2;

/** One copy of every grid, on one background. */
interface Panel {
  background: string;
  palette: Palette;
  scale: number;
}

export function createContactSheets({
  badges,
  icons,
  scenes,
  palette,
}: Sources): OutputFile[] {
  const createTint = (color: string) =>
    Object.fromEntries(
      [...Object.keys(palette), ICON_KEY].map(key => [key, color]),
    );
  const sceneGrids = [...scenes.values()].map(scene => scene.grid);
  return [
    createSheet(
      'badges-large',
      [...badges.values()],
      [{background: '#edf2fb', palette, scale: 5}],
    ),
    createSheet(
      'badges-48pt',
      [...badges.values()],
      [
        {background: '#fdeedd', palette, scale: 2},
        {background: '#272c3a', palette, scale: 2},
        {background: '#eef0f4', palette: createTint('#c3c8d6'), scale: 2},
        {background: '#26272d', palette: createTint('#3f4250'), scale: 2},
      ],
    ),
    createSheet(
      'icons',
      [...icons.values()],
      [
        {background: '#ffffff', palette: createTint('#333333'), scale: 6},
        {background: '#ffffff', palette: createTint('#1565c0'), scale: 2},
        {background: '#1e1e1e', palette: createTint('#e0e0e0'), scale: 2},
      ],
    ),
    createSheet('scenes', sceneGrids, [
      {background: '#f5f5f5', palette, scale: 3},
      {background: '#121212', palette, scale: 3},
    ]),
  ];
}

function createSheet(name: string, grids: Grid[], panels: Panel[]): OutputFile {
  const images = panels.map(panel => renderPanel(grids, panel));
  const image = new PNG({
    width: SHEET_WIDTH,
    height: images.reduce((sum, {height}) => sum + height, 0),
  });
  // The panels have equal widths, so concatenating their rows stacks them.
  image.data = Buffer.concat(images.map(({data}) => data));
  return {filePath: `${CONTACT_SHEET_DIRECTORY}/${name}.png`, image};
}

function renderPanel(grids: Grid[], {background, palette, scale}: Panel): PNG {
  const getCellLength = (axis: 'width' | 'height') =>
    (Math.max(...grids.map(grid => getSize(grid)[axis])) + 2 * CELL_PADDING) *
    scale;
  const cellWidth = getCellLength('width');
  const cellHeight = getCellLength('height');
  const columnCount = Math.floor(SHEET_WIDTH / cellWidth);
  const size = {
    width: SHEET_WIDTH,
    height: Math.ceil(grids.length / columnCount) * cellHeight,
  };
  const image = new PNG(size);
  fillRectangle(image, {x: 0, y: 0, ...size}, background);
  grids.forEach((grid, index) => {
    const x = (index % columnCount) * cellWidth + CELL_PADDING * scale;
    const y =
      Math.floor(index / columnCount) * cellHeight + CELL_PADDING * scale;
    drawLayer(image, {grid, x, y}, palette, scale);
  });
  return image;
}
