export const unlock = {
  heading: 'Achievement unlocked!',
  position: '{{position}} of {{totalCount}}',
  skipAnimation: 'Skip',
  skipAll: 'Skip all',
};
