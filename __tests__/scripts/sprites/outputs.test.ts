import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {PNG} from 'pngjs';
import {
  removeStaleOutputs,
  writeOutputs,
} from '../../../scripts/sprites/outputs';
import {renderGrid} from '../../../scripts/sprites/raster';

const redImage = renderGrid(['r'], {r: '#ff0000'}, 4);
const blueImage = renderGrid(['b'], {b: '#0000ff'}, 4);

let rootDirectory;
let imagePath;

beforeEach(() => {
  rootDirectory = mkdtempSync(path.join(tmpdir(), 'dotory-sprites-'));
  imagePath = path.join(rootDirectory, 'a.png');
});

afterEach(() => rmSync(rootDirectory, {recursive: true}));

it('keeps a file with the same pixels and different compression', () => {
  const existingBytes = PNG.sync.write(redImage, {filterType: 0});
  writeFileSync(imagePath, existingBytes);

  writeOutputs(rootDirectory, [{filePath: 'a.png', image: redImage}]);

  expect(readFileSync(imagePath)).toEqual(existingBytes);
});

it('replaces a file with different pixels', () => {
  writeFileSync(imagePath, PNG.sync.write(redImage));

  writeOutputs(rootDirectory, [{filePath: 'a.png', image: blueImage}]);

  expect(PNG.sync.read(readFileSync(imagePath)).data).toEqual(blueImage.data);
});

it('writes no alpha channel when omitAlpha is set', () => {
  writeOutputs(rootDirectory, [
    {filePath: 'a.png', image: redImage, omitAlpha: true},
  ]);

  expect(PNG.sync.read(readFileSync(imagePath)).alpha).toBe(false);
});

it('removes only the files that are no longer generated', () => {
  const current = {filePath: 'images/current.png', image: redImage};
  writeOutputs(rootDirectory, [
    current,
    {filePath: 'images/stale.png', image: redImage},
  ]);

  removeStaleOutputs(rootDirectory, 'images', [current]);

  expect(readdirSync(path.join(rootDirectory, 'images'))).toEqual([
    'current.png',
  ]);
});
