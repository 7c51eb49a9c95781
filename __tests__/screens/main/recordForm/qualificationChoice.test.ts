import {qualifications} from '../../../../src/domain/qualifications';
import {
  createRecordDraft,
  parseRecordDraft,
} from '../../../../src/domain/validation';
import {recordForm} from '../../../../src/i18n/en/recordForm';
import {
  chooseQualification,
  moveToLearning,
} from '../../../../src/screens/main/recordForm/qualificationChoice';

const today = '2027-01-10';
const blankDraft = createRecordDraft({
  categoryId: 'qualification',
  date: today,
});
const titledDraft = {...blankDraft, title: 'Passed at last'};
const first = qualifications[0]!;
const second = qualifications[1]!;

describe('chooseQualification', () => {
  it.each(['en', 'ko'] as const)(
    'gives every qualification a valid title in %s',
    language => {
      const invalidRows = qualifications.filter(row => {
        const changes = chooseQualification(blankDraft, row, language);
        return !parseRecordDraft({...blankDraft, ...changes}, {today}).isValid;
      });

      expect(invalidRows).toEqual([]);
    },
  );

  it('keeps a typed title', () => {
    expect(chooseQualification(titledDraft, first, 'ko')).toEqual({
      qualificationCode: first.code,
    });
  });

  it('replaces the title that the previous choice filled in', () => {
    const draft = {
      ...blankDraft,
      ...chooseQualification(blankDraft, first, 'ko'),
    };

    expect(chooseQualification(draft, second, 'ko').title).toBe(second.name);
  });
});

describe('moveToLearning', () => {
  it('adds the query to the note when a title was typed', () => {
    expect(
      moveToLearning({...titledDraft, note: 'Third try'}, 'TOEIC'),
    ).toEqual({categoryId: 'learning', note: 'Third try\nTOEIC'});
  });

  it.each(['', 'Passed'])(
    'changes only the category for the query "%s"',
    query => {
      expect(moveToLearning(titledDraft, query)).toEqual({
        categoryId: 'learning',
      });
    },
  );
});

it('has a label for every grade in the catalog', () => {
  expect(new Set(Object.keys(recordForm.grades))).toEqual(
    new Set(qualifications.map(({grade}) => grade)),
  );
});
