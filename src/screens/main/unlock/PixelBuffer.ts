import memoize from 'lodash-es/memoize';

/** The width and height of a frame, in art pixels. */
export const STAGE_SIZE = 64;
export const STAGE_CENTER = STAGE_SIZE / 2;
export const BYTES_PER_PIXEL = 4;

/** Returns the RGBA bytes of `color` as one word in the device's byte order. */
const packColor = memoize((color: string): number => {
  const value = parseInt(color.slice(1), 16);
  const bytes = Uint8Array.of(value >> 16, value >> 8, value, 0xff);
  return new Uint32Array(bytes.buffer)[0]!;
});

/** A square of premultiplied RGBA pixels, initially transparent. Colours are `#rrggbb`. */
export class PixelBuffer {
  private readonly pixels = new Uint32Array(STAGE_SIZE * STAGE_SIZE);
  readonly bytes = new Uint8Array(this.pixels.buffer);

  /** Ignores coordinates outside the stage. */
  setPixel(x: number, y: number, color: string): void {
    if (x >= 0 && x < STAGE_SIZE && y >= 0 && y < STAGE_SIZE) {
      this.pixels[y * STAGE_SIZE + x] = packColor(color);
    }
  }

  /** The rectangle must lie inside the stage. */
  fillRectangle(
    left: number,
    top: number,
    width: number,
    height: number,
    color: string,
  ): void {
    for (let y = top; y < top + height; y++) {
      const start = y * STAGE_SIZE + left;
      this.pixels.fill(packColor(color), start, start + width);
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
