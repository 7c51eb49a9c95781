export const regions = {
  primer: {
    title: 'Collect the places you go',
    message: 'Open Dotory in a new district and it joins your book.',
    facts: {
      namesOnly: {
        title: 'Only district names are sent',
        message: 'Your exact position is never sent or stored.',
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
};
