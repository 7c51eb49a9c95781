import {parseArgs} from 'node:util';
import {createAppAssets, IMAGE_DIRECTORY} from './appAssets';
import {CONTACT_SHEET_DIRECTORY, createContactSheets} from './contactSheets';
import {createNativeAssets} from './nativeAssets';
import {removeStaleOutputs, writeOutputs} from './outputs';
import {loadSources} from './sources';

const {values: options} = parseArgs({
  options: {'contact-sheets': {type: 'boolean'}},
});
const rootDirectory = process.cwd();
const sources = loadSources('art');

if (options['contact-sheets']) {
  writeOutputs(rootDirectory, createContactSheets(sources));
  console.log(`Wrote the contact sheets to ${CONTACT_SHEET_DIRECTORY}/.`);
} else {
  const files = [...createAppAssets(sources), ...createNativeAssets(sources)];
  writeOutputs(rootDirectory, files);
  removeStaleOutputs(rootDirectory, IMAGE_DIRECTORY, files);
  console.log(`Generated ${files.length} files from art/.`);
}
