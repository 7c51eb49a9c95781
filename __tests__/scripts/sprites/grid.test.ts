import {
  addOutline,
  composeLayers,
  parseGrid,
  toSvgPath,
} from '../../../scripts/sprites/grid';

describe('parseGrid', () => {
  it('accepts CRLF line endings', () => {
    expect(parseGrid('r.\r\n.r\r\n', ['r'], 'a.txt')).toEqual(['r.', '.r']);
  });

  it('names the line of a row with a different length', () => {
    expect(() => parseGrid('rr\nr', ['r'], 'a.txt')).toThrow(
      'a.txt:2: expected 2 columns, found 1',
    );
  });

  it('names a color key that is not in the palette', () => {
    expect(() => parseGrid('rx', ['r'], 'a.txt')).toThrow(
      'a.txt:1: unknown color key "x"',
    );
  });
});

describe('addOutline', () => {
  it('fills edge neighbors and leaves diagonal neighbors transparent', () => {
    expect(addOutline(['...', '.r.', '...'])).toEqual(['.k.', 'krk', '.k.']);
  });
});

describe('composeLayers', () => {
  it('covers earlier layers with opaque pixels only', () => {
    const layers = [
      {grid: ['rr'], x: 0, y: 0},
      {grid: ['.b'], x: 0, y: 0},
    ];
    expect(composeLayers({width: 2, height: 1}, layers)).toEqual(['rb']);
  });

  it('clips a layer to the canvas', () => {
    const layers = [{grid: ['rb', 'ey'], x: -1, y: 1}];
    expect(composeLayers({width: 2, height: 2}, layers)).toEqual(['..', 'b.']);
  });
});

describe('toSvgPath', () => {
  it('emits one rectangle per horizontal run', () => {
    expect(toSvgPath(['##.#', '.#..'])).toBe(
      'M0 0h2v1h-2zM3 0h1v1h-1zM1 1h1v1h-1z',
    );
  });
});
