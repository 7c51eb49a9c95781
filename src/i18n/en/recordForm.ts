export const recordForm = {
  newTitle: 'New record',
  editTitle: 'Edit record',
  save: 'Save',
  saveAndAddAnother: 'Save and add another',
  saveAsNew: 'Save as new',
  logAgain: 'Log again today',
  deleteRecord: 'Delete record',
  saved: 'Record saved.',
  savedNext: 'Saved. Ready for the next one.',
  missing: 'This record has been deleted.',
  preview_one: 'Saving unlocks {{count}} achievement',
  preview_other: 'Saving unlocks {{count}} achievements',
  labels: {
    categoryId: 'Category',
    qualificationCode: 'Qualification',
    eventTypes: 'What kind? (optional)',
    title: 'Title',
    date: 'Date',
    distanceKm: 'Distance in km',
    note: 'Note (optional)',
  },
  categoryPlaceholder: 'Choose a category',
  qualificationPlaceholder: 'Search the national list',
  titlePlaceholder: {
    none: 'What did you do?',
    qualification: 'What did you pass?',
    exercise: 'What was your workout?',
    learning: 'What did you learn?',
    travel: 'Where did you go?',
    everyday: 'What happened?',
  },
  distancePlaceholder: 'Optional',
  notePlaceholder: 'How did it go?',
  errors: {
    categoryId: {
      required: 'Choose a category.',
      unknown: 'Choose a category again.',
    },
    qualificationCode: {
      required: 'Choose a qualification from the list.',
      unknown: 'Choose the qualification again.',
    },
    title: {
      required: 'Enter a title.',
      too_long: 'Use {{maxTitleLength}} characters or fewer.',
      invalid_character:
        "This has a character that can't be saved. Retype any pasted text.",
    },
    date: {
      invalid: 'Choose the date again.',
      too_early: 'Choose a date from 1900 onwards.',
      in_future: 'Choose today or an earlier day.',
    },
    distanceKm: {
      not_a_number: 'Enter a number, such as 10.5.',
      ambiguous_comma:
        'A comma could mean decimals or thousands. Use a point or drop it.',
      unsupported_unit: 'Enter kilometres: 500 m is 0.5.',
      too_many_decimals: 'Use {{maxDecimalCount}} decimal places or fewer.',
      too_small: 'Enter more than 0.',
      too_large: 'Enter {{maxDistanceKm, number}} or less.',
    },
    note: {
      too_long: 'Use {{maxNoteLength}} characters or fewer.',
      invalid_character:
        "This has a character that can't be saved. Retype any pasted text.",
    },
  },
  discardDialog: {
    title: 'Discard your changes?',
    message: "What you entered hasn't been saved.",
    discard: 'Discard',
    keepEditing: 'Keep editing',
  },
  notice: {
    changedTitle: 'Changed since you opened it',
    changed:
      'There is a newer version of this record. If you save your changes, Dotory asks which one to keep.',
    reload: 'Open the newer version',
    deletedTitle: 'This record has been deleted',
    deleted: 'Your text is still here. Save it as a new record to keep it.',
    failedTitle: "This record didn't sync",
    conflict:
      'It was also changed on another device. Choose which version to keep.',
    openSyncQueue: 'Review in Sync',
  },
  picker: {
    search: 'Search qualifications',
    searchPlaceholder: 'Korean or English name',
    clear: 'Clear search',
    count_one: '{{count}} qualification',
    count_other: '{{count}} qualifications',
    noMatch: 'Not on the list',
    notFound: "Can't find yours?",
    notListed:
      "Only Q-Net's national qualifications are listed. Other agencies' certificates, such as TOEIC or a driving licence, go in Learning.",
    moveToLearning: 'Log it in Learning',
    moved: 'Moved to Learning.',
  },
  // Keyed by the catalog's `grade`.
  grades: {
    기술사: 'Professional Engineer',
    기능장: 'Master Craftsman',
    기사: 'Engineer',
    산업기사: 'Industrial Engineer',
    기능사: 'Craftsman',
    기능사보: 'Assistant Craftsman',
    서비스: 'Service',
    전문자격: 'Professional',
  },
  calendar: {
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    chooseMonth: '{{month}}, choose a year and month',
    earlierYears: 'Earlier years',
    laterYears: 'Later years',
    year: 'Year',
    month: 'Month',
    selected: 'selected',
    // One character for each weekday, from Sunday.
    weekdayInitials: 'SMTWTFS',
  },
};
