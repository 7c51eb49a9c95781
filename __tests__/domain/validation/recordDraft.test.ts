import {generateHistory} from '../../../dev/sampleData/generateHistory';
import {
  countSavedLength,
  createRecordDraft,
  parseRecordDraft,
  toRuleRecord,
} from '../../../src/domain/validation';
import {TODAY} from '../../support/builders';

function buildDraft(overrides) {
  return {
    ...createRecordDraft({categoryId: 'everyday', title: 'Walk', date: TODAY}),
    ...overrides,
  };
}

function parseDraft(overrides, context = {}) {
  return parseRecordDraft(buildDraft(overrides), {today: TODAY, ...context});
}

describe('parseRecordDraft', () => {
  it('returns the stored fields of an unchanged draft', () => {
    const records = generateHistory({recordCount: 250, today: TODAY, seed: 2});

    expect(
      records.map(record => parseDraft(createRecordDraft(record)).fields),
    ).toEqual(records);
  });

  it('reports every invalid field at once', () => {
    expect(
      parseDraft({categoryId: null, title: '', distanceKm: '42,195'}).errors,
    ).toStrictEqual({
      categoryId: 'required',
      title: 'required',
      distanceKm: 'ambiguous_comma',
    });
  });

  describe('text', () => {
    it('trims and composes the title', () => {
      expect(
        parseDraft({title: ` ${'한강'.normalize('NFD')}\n`}).fields.title,
      ).toBe('한강');
    });

    it.each([' ', '\u3000', '\u200B', '\u3164'])(
      'requires a title other than %j',
      title => {
        expect(parseDraft({title}).errors).toEqual({title: 'required'});
      },
    );

    it('accepts 59 syllables and an emoji', () => {
      expect(parseDraft({title: `${'가'.repeat(59)}🎉`}).isValid).toBe(true);
    });

    it('refuses 60 syllables and an emoji', () => {
      expect(parseDraft({title: `${'가'.repeat(60)}🎉`}).errors).toEqual({
        title: 'too_long',
      });
    });

    it('measures a note after composing it', () => {
      expect(
        parseDraft({note: '강'.repeat(500).normalize('NFD')}).isValid,
      ).toBe(true);
    });

    it('refuses a note of 501 characters', () => {
      expect(parseDraft({note: 'a'.repeat(501)}).errors).toEqual({
        note: 'too_long',
      });
    });

    it('saves a blank note as null', () => {
      expect(parseDraft({note: ' \n'}).fields.note).toBeNull();
    });

    it.each([
      ['NUL', 'a\0b'],
      ['a lone high surrogate', 'a\uD83C'],
      ['a lone low surrogate', '\uDF89b'],
    ])('refuses %s', (_, text) => {
      expect(parseDraft({title: text, note: text}).errors).toEqual({
        title: 'invalid_character',
        note: 'invalid_character',
      });
    });
  });

  describe('date', () => {
    it.each([
      ['2027-01-11', 'in_future'],
      ['1899-12-31', 'too_early'],
      ['2026-02-30', 'invalid'],
    ])('refuses %s with %s', (date, error) => {
      expect(parseDraft({date}).errors).toEqual({date: error});
    });

    it('accepts the earliest date', () => {
      expect(parseDraft({date: '1900-01-01'}).isValid).toBe(true);
    });

    it('saves the date shown when midnight passes with the form open', () => {
      expect(
        parseDraft({date: '2027-01-09'}, {today: '2027-01-10'}).fields.date,
      ).toBe('2027-01-09');
    });

    it('keeps a record editable when travel puts its date in the future', () => {
      expect(
        parseDraft({date: TODAY}, {today: '2027-01-09', storedDate: TODAY})
          .isValid,
      ).toBe(true);
    });

    it('checks a date that an edit changes', () => {
      expect(
        parseDraft({date: '2027-01-11'}, {storedDate: TODAY}).errors,
      ).toEqual({date: 'in_future'});
    });
  });

  describe('category', () => {
    it('requires a selection for a qualification', () => {
      expect(parseDraft({categoryId: 'qualification'}).errors).toEqual({
        qualificationCode: 'required',
      });
    });

    it('drops a qualification chosen before the category changed', () => {
      expect(
        parseDraft({qualificationCode: '1320'}).fields.qualificationCode,
      ).toBeNull();
    });

    it('keeps the event types of the current category, in catalog order', () => {
      const {fields} = parseDraft({
        categoryId: 'travel',
        eventTypes: ['camping', 'summit', 'soloTrip'],
      });

      expect(fields.eventTypes).toEqual(['soloTrip', 'camping']);
    });
  });
});

describe('toRuleRecord', () => {
  it('returns null without a category', () => {
    expect(toRuleRecord(buildDraft({categoryId: null}))).toBeNull();
  });

  it('reads a draft that has no title yet', () => {
    expect(
      toRuleRecord(buildDraft({title: '', distanceKm: '10,5'})).distanceKm,
    ).toBe(10.5);
  });

  it('treats an invalid distance as none', () => {
    expect(
      toRuleRecord(buildDraft({distanceKm: '42,195'})).distanceKm,
    ).toBeNull();
  });
});

describe('countSavedLength', () => {
  it('counts code points after trimming and composing', () => {
    expect(countSavedLength(` ${'가'.normalize('NFD')}🎉 `)).toBe(2);
  });
});
