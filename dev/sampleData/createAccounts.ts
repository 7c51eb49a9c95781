import {
  createSampleAccounts,
  type SampleAccountName,
} from './createSampleAccounts';
import {testLogins} from './testLogins';

const [apiUrl, ...names] = process.argv.slice(2);

function isSampleAccountName(name: string): name is SampleAccountName {
  return Object.hasOwn(testLogins, name);
}

if (apiUrl && names.every(isSampleAccountName)) {
  createSampleAccounts(apiUrl, names.length > 0 ? names : undefined).catch(
    (error: unknown) => {
      console.error(
        `Creating the sample accounts at ${apiUrl} failed: ${error}`,
      );
      process.exitCode = 1;
    },
  );
} else {
  const nameList = Object.keys(testLogins).join('|');
  console.error(
    `Usage: tsx dev/sampleData/createAccounts.ts API_URL [${nameList}]...`,
  );
  process.exitCode = 2;
}
