import type {unlock as english} from '../en/unlock';

export const unlock: typeof english = {
  heading: '업적 달성!',
  position: '{{position}} / {{totalCount}}',
  skipAnimation: '건너뛰기',
  skipAll: '모두 건너뛰기',
};
