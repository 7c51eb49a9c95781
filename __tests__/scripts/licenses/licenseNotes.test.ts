import {buildLicenseNotes} from '../../../scripts/licenses/licenseNotes';

function createLicense(name: string, fileContent: string) {
  return {name, version: '1.0.0', license: 'MIT', fileContent};
}

const first = createLicense(
  'first',
  'MIT License\n\nCopyright (c) 2020 First\n\nPermission is\ngranted.',
);
const second = createLicense(
  'second',
  'Copyright 2021 Second\r\n\r\nPermission is granted.\r\n',
);

it('stores shared terms once', () => {
  expect(buildLicenseNotes([first, second]).texts).toEqual([
    'Permission is granted.',
  ]);
});

it('keeps the copyright line of each package', () => {
  expect(
    buildLicenseNotes([first, second]).packages.map(({copyright}) => copyright),
  ).toEqual(['Copyright (c) 2020 First', 'Copyright 2021 Second']);
});

it('does not depend on input order or repetition', () => {
  expect(buildLicenseNotes([second, first, second])).toEqual(
    buildLicenseNotes([first, second]),
  );
});

it('gives a package without a licence file the usual text of its licence', () => {
  const notes = buildLicenseNotes([createLicense('bare', ''), first]);
  expect(notes.texts[notes.packages[0].textIndex]).toBe(
    'Permission is granted.',
  );
});

it('fails when no text is known for a licence', () => {
  expect(() => buildLicenseNotes([createLicense('bare', '')])).toThrow('bare');
});
