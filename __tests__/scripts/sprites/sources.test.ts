import {cpSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {achievements} from '../../../catalog/achievements.json';
import {loadSources} from '../../../scripts/sprites/sources';

describe('the art directory', () => {
  const {badges} = loadSources('art');

  it('has exactly one badge per achievement', () => {
    expect([...badges.keys()].sort()).toEqual(
      achievements.map(({id}) => id).sort(),
    );
  });

  it('has a distinct silhouette for each badge', () => {
    const silhouettes = [...badges.values()].map(grid =>
      grid.join('').replace(/[^.]/g, '#'),
    );
    expect(new Set(silhouettes).size).toBe(badges.size);
  });
});

describe('loadSources', () => {
  let artDirectory;

  beforeEach(() => {
    artDirectory = mkdtempSync(path.join(tmpdir(), 'dotory-art-'));
    cpSync('art', artDirectory, {recursive: true});
  });

  afterEach(() => rmSync(artDirectory, {recursive: true}));

  it.each([
    [
      'a badge of another size',
      'badges/a.txt',
      '...\n.r.\n...',
      /a\.txt: expected 24 x 24 pixels, found 3 x 3/,
    ],
    [
      'a badge without a margin',
      'badges/a.txt',
      `${'r'.repeat(24)}\n`.repeat(24),
      /a\.txt: the outline requires a transparent margin/,
    ],
    [
      'a scene without layers',
      'scenes/a.json',
      '{"width": 1, "height": 1, "pointsPerPixel": 1}',
      /a\.json: .*layers/s,
    ],
  ])('rejects %s', (_description, fileName, content, expectedMessage) => {
    writeFileSync(path.join(artDirectory, fileName), content);

    expect(() => loadSources(artDirectory)).toThrow(expectedMessage);
  });
});
