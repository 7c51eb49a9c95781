export const sync = {
  title: 'Sync',
  syncNow: 'Sync now',
  lastSynced: 'Last synced: {{date}}, {{time}}',
  neverSynced: 'Not synced on this phone yet',
  status: {
    synced: 'All synced',
    syncing: 'Syncing',
    offline: 'Offline',
    error: "Can't sync right now",
    attention: 'Needs attention',
    waiting: 'Waiting to sync',
  },
  statusMessage: {
    synced: 'Every record is safe in your account.',
    offline: 'Changes are kept on this phone and sent when you reconnect.',
    error: 'Your changes are kept, and Dotory keeps trying.',
  },
  unreadable: {
    title_one: "{{count, number}} change can't be read",
    title_other: "{{count, number}} changes can't be read",
    message:
      "Part of this phone's storage is damaged, so it can't be sent. Check your latest records and log again anything that is missing.",
  },
  sections: {failed: 'Your decision', pending: 'In the queue'},
  action: {create: 'New record', update: 'Edited', delete: 'Deleted'},
  editRecord: 'Edit {{title}}',
  fields: {
    title: 'Title',
    categoryId: 'Category',
    date: 'Date',
    qualificationCode: 'Qualification',
    eventTypes: 'Kind',
    distanceKm: 'Distance',
    note: 'Note',
  },
  emptyField: 'None',
  differentField: '{{field}}, different: {{value}}',
  versions: {
    mine: 'On this phone',
    theirs: 'On your other device',
    deleted: 'What you deleted',
  },
  refused: {
    title: "Couldn't be saved",
    deleteTitle: "Couldn't be deleted",
    futureDate:
      "Its date is in the future. Check this phone's clock, or edit the date.",
    fields: "Dotory didn't accept: {{fields}}. Edit the record and save it.",
    unknown: "Dotory didn't accept this change. It is still on this phone.",
    retry: 'Retry',
  },
  editConflict: {
    title: 'Edited in two places',
    message: 'The differences are highlighted. Keep either version, or both.',
    keep: {mine: "Keep this phone's", theirs: "Keep the other device's"},
    keepBoth: 'Keep both',
    confirmTitle: {
      mine: "Keep this phone's version?",
      theirs: "Keep the other device's version?",
    },
    confirmMessage: {
      mine: 'The edit made on your other device will be lost.',
      theirs: 'The edit made on this phone will be lost.',
    },
    confirm: 'Keep this one',
  },
  deleteConflict: {
    title: 'Still delete it?',
    message: 'You deleted this record, but it was edited on another device.',
    keep: 'Keep the record',
    delete: 'Delete anyway',
  },
  deletedElsewhere: {
    title: 'Deleted on another device',
    message: 'Your edit is still here. You can save it as a new record.',
    saveAsNew: 'Save as new',
  },
  discard: {
    label: 'Discard',
    title: 'Discard this change?',
    lostRecord:
      "This record is only on this phone, so it can't be brought back.",
    lostEdit: 'Your edit will be lost, and the record goes back to how it was.',
  },
  done: {
    kept: 'Record kept.',
    keptBoth: 'Both records kept.',
    savedAsNew: 'Saved as a new record.',
    discarded: 'Change discarded.',
    retried: 'Back in the queue.',
  },
};
