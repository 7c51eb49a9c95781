import {
  findQualification,
  getQualificationName,
  type Qualification,
} from '../../../domain/qualifications';
import type {Language} from '../../../domain/types';
import {
  countSavedLength,
  MAX_TITLE_LENGTH,
  type RecordDraft,
} from '../../../domain/validation';

/** Some English names exceed the title's limit; no Korean name does. */
function getDefaultTitle(
  qualification: Qualification,
  language: Language,
): string {
  const name = getQualificationName(qualification, language);
  return countSavedLength(name) > MAX_TITLE_LENGTH ? qualification.name : name;
}

/** False for a blank title and for one that the chosen qualification filled in. */
function hasTypedTitle({title, qualificationCode}: RecordDraft): boolean {
  const qualification = findQualification(qualificationCode ?? '');
  return !['', qualification?.name, qualification?.nameEn].includes(
    title.trim(),
  );
}

/** Returns the changes to `draft` when the user picks `qualification`. */
export function chooseQualification(
  draft: RecordDraft,
  qualification: Qualification,
  language: Language,
): Partial<RecordDraft> {
  return {
    qualificationCode: qualification.code,
    ...(!hasTypedTitle(draft) && {
      title: getDefaultTitle(qualification, language),
    }),
  };
}

/** Returns the changes that move `draft` to Learning. `query` becomes the title, or joins the note when a title was typed. */
export function moveToLearning(
  draft: RecordDraft,
  query: string,
): Partial<RecordDraft> {
  const name = query.trim();
  if (name !== '' && !hasTypedTitle(draft)) {
    return {categoryId: 'learning', title: name};
  }
  const isNameKept = draft.title.includes(name) || draft.note.includes(name);
  return {
    categoryId: 'learning',
    ...(!isNameKept && {note: [draft.note, name].filter(Boolean).join('\n')}),
  };
}
