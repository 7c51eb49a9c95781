export const book = {
  addRecord: 'Log a record',
  streak: 'Current streak: {{days}}',
  unlockedCount: '{{current}} of {{target}} unlocked',
  lockedCount: '{{lockedCount}} to discover',
  closest: 'Closest next',
  complete: 'Book complete!',
  categories: 'Categories',
  progress: {
    shown: '{{current}} / {{target}}',
    spoken: '{{current}} of {{target}}',
  },
  slot: {
    locked: 'locked',
    unlocked: 'unlocked',
    recent: 'new',
    recentMark: 'NEW',
    provisional: 'waiting to sync',
  },
  invitation: {
    title: 'Your story so far',
    message:
      'Start with what you have already achieved. Milestones from years ago count too.',
    qualification_1: 'Got qualified',
    learning_graduation: 'Graduated',
    travel_abroad: 'Went abroad',
    other: 'Log something else',
  },
  firstLoad: {
    loading: 'Opening your book…',
    offline:
      'Your book is not on this phone yet. It opens as soon as you are online.',
    errorTitle: "Can't open your book",
  },
  download: 'Downloading your records',
  detail: {
    tiers: {bronze: 'Bronze', silver: 'Silver', gold: 'Gold'},
    types: {
      region: 'By location',
      record: 'By record',
      cumulative: 'By accumulation',
    },
    locked: 'Locked',
    unlocked: 'Unlocked',
    provisional: {
      title: 'Waiting to sync',
      message:
        'Unlocked on this phone. It is confirmed when your record syncs.',
    },
    trigger: {
      record: 'Unlocked by this record',
      district: 'Unlocked in this district',
      firstVisit: 'First visit {{date}}',
      deleted:
        'The record that unlocked this was deleted. The badge is yours to keep.',
      downloading: 'The record that unlocked this is still downloading.',
    },
    progress: 'Progress',
    remaining: {
      recordCount_one: '{{count, number}} more record to go.',
      recordCount_other: '{{count, number}} more records to go.',
      districtCount_one: '{{count, number}} more district to go.',
      districtCount_other: '{{count, number}} more districts to go.',
      provinceCount_one: '{{count, number}} more province to go.',
      provinceCount_other: '{{count, number}} more provinces to go.',
      dayCount_one: '{{count, number}} more day to go.',
      dayCount_other: '{{count, number}} more days to go.',
      entryCount_one: '{{count, number}} more achievement to go.',
      entryCount_other: '{{count, number}} more achievements to go.',
      distance: 'Your longest single record counts, not the total.',
    },
    requirements: 'Achievements needed',
    streak: {
      title: 'Missed a day?',
      loggedToday: 'Today is logged.',
      notLoggedToday: 'Nothing logged today yet.',
      missedDayHint: 'A record counts on its own date, so you can fill a gap.',
      logMissedDay: 'Log {{date}}',
    },
    location: {
      title: 'Unlocks by location',
      message:
        'Open Dotory in a new district, or check by hand. Only the district name is saved.',
    },
    logPastHint: 'Done it already? Log it with its own date and it counts.',
    logRecord: 'Log a record',
  },
};
