// Prints `NAME = value` lines, which are valid both as an xcconfig and as Java properties.
// Gradle, the Podfile and Xcode run this file with plain Node.
const {existsSync} = require('node:fs');
const path = require('node:path');

const {getNativeSettings} = require('./nativeSettings');

const environmentFilePath = path.join(module.path, '../../.env');
if (existsSync(environmentFilePath)) {
  process.loadEnvFile(environmentFilePath);
}

for (const [name, value] of Object.entries(getNativeSettings(process.env))) {
  console.log(`${name} = ${value}`);
}
