import type {ColorName} from '../theme/palette';

export const toneColors = {
  neutral: {content: 'textSecondary', surface: 'lockedSlot'},
  info: {content: 'accent', surface: 'accentSurface'},
  success: {content: 'success', surface: 'successSurface'},
  warning: {content: 'warning', surface: 'warningSurface'},
  error: {content: 'error', surface: 'errorSurface'},
} satisfies Record<string, {content: ColorName; surface: ColorName}>;

export type Tone = keyof typeof toneColors;
