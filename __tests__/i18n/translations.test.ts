import {en} from '../../src/i18n/en';
import {ko} from '../../src/i18n/ko';

function flattenStrings(tree: object, prefix = ''): [string, string][] {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenStrings(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(text: string) {
  return [...new Set(text.match(/(?<=\{\{)\w+/g))].sort();
}

const english = new Map(flattenStrings(en));
const korean = new Map(flattenStrings(ko));

it('has the same keys in both languages', () => {
  expect([...korean.keys()].sort()).toEqual([...english.keys()].sort());
});

it('has no empty string', () => {
  expect([...english, ...korean].filter(([, text]) => text === '')).toEqual([]);
});

it('has both plural forms of every counted string, because Hermes has no plural rules', () => {
  const keys = [...korean.keys()];
  const listStems = (suffix: string) =>
    keys
      .filter(key => key.endsWith(suffix))
      .map(key => key.slice(0, -suffix.length));

  expect(listStems('_one')).toEqual(listStems('_other'));
});

it('uses the same placeholders in both languages', () => {
  const differingKeys = [...english]
    .filter(([key]) => !key.endsWith('_one'))
    .filter(
      ([key, text]) =>
        String(listPlaceholders(text)) !==
        String(listPlaceholders(korean.get(key)!)),
    )
    .map(([key]) => key);

  expect(differingKeys).toEqual([]);
});

it('leaves no English sentence in the Korean strings', () => {
  const untranslated = [...korean].filter(
    ([, text]) =>
      /[a-z]{3,} [a-z]{3,}/.test(text.replace(/\{\{.*?\}\}/g, '')) &&
      !/[가-힣]/.test(text),
  );

  expect(untranslated).toEqual([]);
});
