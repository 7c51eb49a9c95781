import {AndroidConfig, XML} from 'expo/config-plugins';
import {strFromU8, unzipSync} from 'fflate';
import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

export type Manifest = AndroidConfig.Manifest.AndroidManifest['manifest'];

export async function parseManifest(xml: string): Promise<Manifest> {
  // An XML declaration must come first, and some libraries indent theirs.
  const document = await XML.parseXMLAsync(xml.trim());
  return document.manifest as Manifest;
}

export function readAppManifest(): Promise<Manifest> {
  return parseManifest(
    readFileSync('android/app/src/main/AndroidManifest.xml', 'utf8'),
  );
}

function readManifestXml(filePath: string): string {
  const content = readFileSync(filePath);
  if (!filePath.endsWith('.aar')) {
    return content.toString();
  }
  const entries = unzipSync(content, {
    filter: ({name}) => name === 'AndroidManifest.xml',
  });
  return Object.values(entries)
    .map(entry => strFromU8(entry))
    .join('');
}

/**
 * Reads the manifests in the given Gradle projects and in the archives that they include.
 * Dependencies that Gradle downloads are not visible here.
 */
export function readLibraryManifests(
  projectDirectories: string[],
): Promise<Manifest[]> {
  const manifestPaths = projectDirectories.flatMap(directory =>
    readdirSync(directory, {encoding: 'utf8', recursive: true})
      .filter(filePath =>
        /^src\/main\/AndroidManifest\w*\.xml$|^libs\/.*\.aar$/.test(filePath),
      )
      .map(filePath => path.join(directory, filePath)),
  );
  return Promise.all(manifestPaths.map(readManifestXml).map(parseManifest));
}
