export const records = {
  add: 'New record',
  addOnDate: 'New record on {{date}}',
  views: {label: 'View', list: 'List', calendar: 'Calendar'},
  syncState: {pending: 'Pending', failed: 'Not synced'},
  unlocked: 'Unlocked: {{title}}',
  empty: {
    message: 'No records yet — log your first one.',
    action: 'Log a record',
  },
  download: {
    title: 'Downloading your records',
    message: 'Your records are on their way.',
    progress: '{{downloadedCount, number}} / {{totalCount, number}}',
    pausedTitle: 'Waiting for a connection',
    pausedMessage:
      'Your records are safe and will appear here once Dotory can connect. You can still add new ones.',
  },
  failure: {
    title_one: '{{count, number}} record needs attention',
    title_other: '{{count, number}} records need attention',
    message: "A change couldn't sync. Tap to sort it out.",
    deleteMessage: "A delete didn't go through. Tap to sort it out.",
  },
  menu: {
    title: 'Record',
    open: 'More for {{title}}',
    logAgain: 'Log again today',
    logAgainShort: 'Log again',
    logAgainHint: 'Same details, without the note',
    loggedAgain: 'Logged for today.',
    review: "See why it didn't sync",
  },
  delete: {
    title: 'Delete this record?',
    message:
      "This can't be undone. Achievements it unlocked stay in your book.",
    done: 'Record deleted.',
  },
  calendar: {
    backToToday: 'Back to today',
    notDownloaded: 'Some records have not reached this phone yet.',
    emptyDay: 'Nothing logged on this day. Tap + to add something.',
    emptyToday: 'Nothing logged yet today. Tap + to add something.',
  },
  search: {
    open: 'Search records',
    label: 'Search',
    placeholder: 'Title, note or qualification',
    clear: 'Clear search',
    category: 'Category',
    resultCount_one: '{{count, number}} result',
    resultCount_other: '{{count, number}} results',
    noResults: 'No records match. Try a shorter word.',
    noResultsInCategory: 'No matching records in this category.',
    searchAll: 'Search all',
  },
};
