import type {Locator} from '@playwright/test';
import type {TFunction} from 'i18next';
import escapeRegExp from 'lodash-es/escapeRegExp';
import {achievements, findAchievement} from '../../src/domain/catalog';
import type {Phone} from './Phone';

/** Matches the slot in either language, locked or unlocked. */
export function getSlot(phone: Phone, achievementId: string): Locator {
  const {title, conditionText} = findAchievement(achievementId)!;
  const captions = [title, conditionText].flatMap(Object.values);
  return phone.getButton(
    new RegExp(`^(${captions.map(escapeRegExp).join('|')}), `),
  );
}

/** The Book's "n / 59" counter, while it shows `unlockedCount`. */
export function getBookCounter(
  phone: Phone,
  t: TFunction,
  unlockedCount: number,
): Locator {
  return phone.page.getByRole('img', {
    name: t('book.unlockedCount', {
      current: unlockedCount,
      target: achievements.length,
    }),
    exact: true,
  });
}
