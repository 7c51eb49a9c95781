export const regions = {
  primer: {
    title: 'Collect every district',
    message:
      'Open Dotory somewhere new, and that district is added to your book.',
    facts: {
      namesOnly: {
        title: 'Only district names are sent',
        message: 'Coordinates are never sent or saved.',
      },
      whileOpen: {
        title: 'Only while the app is open',
        message: 'Nothing runs in the background.',
      },
      daily: {
        title: 'Checks once a day',
        message: 'You can switch this off in Settings.',
      },
      anyTime: {
        title: 'Or any time you like',
        message: 'Tap “Check here now” somewhere new.',
      },
    },
    allow: 'Allow',
    skip: 'Not now',
  },

  districtInProvince: '{{district}}, {{province}}',
  progress: {
    shown: '{{current}} / {{target}}',
    spoken: '{{current}} of {{target}} districts visited',
  },
  totals: {
    provinces: 'Districts in {{current}} of {{target}} provinces',
    complete: 'Every district in Korea. What a journey!',
  },
  empty: {
    title: 'Start where you are',
    message:
      'Korea has {{total}} districts to collect. The one you are in can be your first.',
  },
  province: {
    complete: 'Complete!',
    visit: '{{district}}, first visited {{date}}',
    remaining: '{{total}} still to visit',
    unvisited: 'Still to explore',
    districtCount_one: '{{count}} district',
    districtCount_other: '{{count}} districts',
  },
  check: {
    button: 'Check here now',
    locating: 'Finding your district…',
    countdown: 'Again in {{seconds}} s',
    spokenCountdown: 'You can check again within a minute',
  },
  permission: {
    needed: 'Region achievements need location.',
  },
  outcomes: {
    new: {title: 'Added to your book'},
    visited: {
      title: 'Already in your book',
      message: '{{district}}. First visited {{date}}.',
    },
    outside: {
      title: 'Could not identify a district here',
      message: 'Only districts in Korea count. Nothing was saved.',
    },
    imprecise: {
      title: 'Your location is too imprecise',
      message:
        'You could be in either of two districts. Turn on precise location and try again.',
    },
    denied: {
      title: 'Location is off for Dotory',
      message:
        'Region achievements need location, so they stay locked. Everything else works as usual.',
    },
    servicesOff: {
      title: 'Location services are off',
      message: "Turn on location in your phone's settings and try again.",
    },
    timeout: {
      title: 'Finding you took too long',
      message: 'Try again outdoors or near a window.',
    },
    playServicesMissing: {
      title: 'Google Play services are needed',
      message: 'Install or update them to use location on this phone.',
    },
    unavailable: {
      title: "Couldn't get your location",
      message: 'Try again in a moment.',
    },
    deferred: {
      title: "Will check next time you're online",
      message: 'It will use wherever you are then.',
    },
    rateLimited: {
      title: 'You checked a moment ago',
      message: 'You can check once a minute.',
    },
    failed: {
      title: "Couldn't save this district",
      wrongDate: "Make sure your phone's date is right and try again.",
      unknownDistrict:
        "This district isn't in the list yet. Update Dotory and try again.",
    },
  },
  lastCheck: {
    found: 'Checked today: {{district}}',
    done: "Today's automatic check is done",
    due: 'Checks once a day when you open Dotory',
    off: 'Automatic location is off',
  },
  celebration: {
    title: 'New district!',
    provinceComplete: 'Province complete!',
  },
};
