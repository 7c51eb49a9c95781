import memoize from 'lodash-es/memoize';

/** The width and height of a frame, in art pixels. */
export const STAGE_SIZE = 64;
export const STAGE_CENTER = STAGE_SIZE / 2;
export const BYTES_PER_PIXEL = 4;

const parseHexColor = memoize((color: string): Uint8Array => {
  const value = parseInt(color.slice(1), 16);
  return Uint8Array.of(value >> 16, value >> 8, value, 0xff);
});

/** A square of premultiplied RGBA pixels, initially transparent. Colours are `#rrggbb`. */
export class PixelBuffer {
  readonly bytes = new Uint8Array(STAGE_SIZE * STAGE_SIZE * BYTES_PER_PIXEL);

  /** Ignores coordinates outside the stage. */
  setPixel(x: number, y: number, color: string): void {
    if (x >= 0 && x < STAGE_SIZE && y >= 0 && y < STAGE_SIZE) {
      this.bytes.set(
        parseHexColor(color),
        (y * STAGE_SIZE + x) * BYTES_PER_PIXEL,
      );
    }
  }

  fillRectangle(
    left: number,
    top: number,
    width: number,
    height: number,
    color: string,
  ): void {
    for (let y = top; y < top + height; y++) {
      for (let x = left; x < left + width; x++) {
        this.setPixel(x, y, color);
      }
    }
  }

  /** Draws rows of palette keys, where "." is transparent. `getColor` receives coordinates within the sprite. */
  drawSprite(
    rows: readonly string[],
    left: number,
    top: number,
    getColor: (key: string, x: number, y: number) => string,
  ): void {
    rows.forEach((row, y) => {
      for (let x = 0; x < row.length; x++) {
        const key = row.charAt(x);
        if (key !== '.') {
          this.setPixel(left + x, top + y, getColor(key, x, y));
        }
      }
    });
  }
}
