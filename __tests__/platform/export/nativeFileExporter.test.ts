import {File, Paths} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';

import {nativeFileExporter} from '../../../src/platform/export/nativeFileExporter';
import {setPlatform} from '../support/nativeEnvironment';

jest.mock('expo-sharing', () => ({shareAsync: jest.fn()}));

const csvFile = {
  name: 'records.csv',
  mimeType: 'text/csv',
  content: '제목\r\n첫 10km',
} as const;

function isCached(name: string) {
  return new File(Paths.cache, 'exports', name).exists;
}

afterEach(() => jest.mocked(shareAsync).mockReset());

it('offers the content under its name and MIME type', async () => {
  let sharedContent;
  jest.mocked(shareAsync).mockImplementation(async uri => {
    sharedContent = await new File(uri).text();
  });
  await nativeFileExporter.exportFile(csvFile);
  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/\/records\.csv$/),
    {mimeType: 'text/csv'},
  );
  expect(sharedContent).toBe(csvFile.content);
});

it('deletes the file when the sheet closes on iOS', async () => {
  setPlatform('ios');
  await nativeFileExporter.exportFile(csvFile);
  expect(isCached('records.csv')).toBe(false);
});

it('keeps the file for the receiving app on Android', async () => {
  setPlatform('android');
  await nativeFileExporter.exportFile(csvFile);
  expect(isCached('records.csv')).toBe(true);
});

it('deletes the previous file at the next export', async () => {
  setPlatform('android');
  await nativeFileExporter.exportFile(csvFile);
  await nativeFileExporter.exportFile({...csvFile, name: 'next.csv'});
  expect(isCached('records.csv')).toBe(false);
});

it('deletes the kept file on request', async () => {
  setPlatform('android');
  await nativeFileExporter.exportFile(csvFile);
  await nativeFileExporter.deleteCachedFiles();
  expect(isCached('records.csv')).toBe(false);
});

it('rejects when the sheet cannot open', async () => {
  jest.mocked(shareAsync).mockRejectedValue(new Error('No activity'));
  await expect(nativeFileExporter.exportFile(csvFile)).rejects.toThrow(
    'No activity',
  );
});
