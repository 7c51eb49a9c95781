import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import {PNG} from 'pngjs';

export type OutputFile =
  | {filePath: string; text: string}
  | {filePath: string; image: PNG; omitAlpha?: boolean};

const COLOR_TYPE_RGB = 2;
const COLOR_TYPE_RGBA = 6;

export function writeOutputs(
  rootDirectory: string,
  files: readonly OutputFile[],
): void {
  for (const file of files) {
    const filePath = path.join(rootDirectory, file.filePath);
    mkdirSync(path.dirname(filePath), {recursive: true});
    if ('text' in file) {
      writeFileSync(filePath, file.text);
    } else if (!hasSamePixels(filePath, file.image)) {
      const colorType = file.omitAlpha ? COLOR_TYPE_RGB : COLOR_TYPE_RGBA;
      writeFileSync(filePath, PNG.sync.write(file.image, {colorType}));
    }
  }
}

/** Deletes each file directly in `directory` that `files` does not list. */
export function removeStaleOutputs(
  rootDirectory: string,
  directory: string,
  files: readonly OutputFile[],
): void {
  const expectedPaths = new Set(files.map(file => file.filePath));
  for (const fileName of readdirSync(path.join(rootDirectory, directory))) {
    if (!expectedPaths.has(`${directory}/${fileName}`)) {
      rmSync(path.join(rootDirectory, directory, fileName));
    }
  }
}

// Compressed bytes depend on the zlib build, so compare decoded pixels:
// rewriting an identical image would fail the drift check in CI.
function hasSamePixels(filePath: string, image: PNG): boolean {
  if (!existsSync(filePath)) {
    return false;
  }
  const existingImage = PNG.sync.read(readFileSync(filePath));
  return (
    existingImage.width === image.width && existingImage.data.equals(image.data)
  );
}
