import {PNG} from 'pngjs';
import {getSize, type Grid, type Layer, type Size} from './grid';
import type {Palette} from './sources';

interface Rectangle extends Size {
  x: number;
  y: number;
}

/** `color` is `#rrggbb`; the rectangle must lie inside `image`. */
export function fillRectangle(
  image: PNG,
  {x, y, width, height}: Rectangle,
  color: string,
): void {
  const rgba = Buffer.from(`${color.slice(1)}ff`, 'hex');
  for (let row = y; row < y + height; row++) {
    const offset = (row * image.width + x) * rgba.length;
    image.data.fill(rgba, offset, offset + width * rgba.length);
  }
}

/** Draws each pixel as a square of `scale`; keys outside `palette` are skipped. */
export function drawLayer(
  image: PNG,
  {grid, x, y}: Layer,
  palette: Palette,
  scale: number,
): void {
  grid.forEach((row, rowIndex) =>
    [...row].forEach((key, columnIndex) => {
      const color = palette[key];
      if (color) {
        const origin = {x: x + columnIndex * scale, y: y + rowIndex * scale};
        fillRectangle(image, {...origin, width: scale, height: scale}, color);
      }
    }),
  );
}

export function renderGrid(grid: Grid, palette: Palette, scale: number): PNG {
  const {width, height} = getSize(grid);
  const image = new PNG({width: width * scale, height: height * scale});
  drawLayer(image, {grid, x: 0, y: 0}, palette, scale);
  return image;
}
