import {expect, type Locator} from '@playwright/test';
import type {TFunction} from 'i18next';
import type {Phone} from './Phone';

export function getUnlockOverlay(phone: Phone, t: TFunction): Locator {
  return phone.page.getByRole('dialog', {name: t('unlock.heading')});
}

/** Taps the overlay to end the current animation, and returns its OK button. */
export async function skipUnlockAnimation(
  phone: Phone,
  t: TFunction,
): Promise<Locator> {
  const overlay = getUnlockOverlay(phone, t);
  await overlay.getByRole('heading').first().click();
  const okButton = overlay.getByRole('button', {
    name: t('common.ok'),
    exact: true,
  });
  await expect(okButton).toBeVisible();
  return okButton;
}

/** Waits for the overlay, then dismisses every unlock in its queue. */
export async function dismissUnlocks(
  phone: Phone,
  t: TFunction,
): Promise<void> {
  const overlay = getUnlockOverlay(phone, t);
  // The second heading is the achievement's title.
  const readTitle = async () =>
    (await overlay.getByRole('heading').allTextContents())[1];
  await expect(overlay).toBeVisible();
  for (let title = await readTitle(); title; title = await readTitle()) {
    await (await skipUnlockAnimation(phone, t)).click();
    await expect.poll(readTitle).not.toBe(title);
  }
}
