import AxeBuilder from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';
import {minTouchSize} from '../../src/theme/metrics';
import {maxFontScale} from '../../src/theme/typography';

const SMALL_PHONE = {width: 320, height: 568};
const LARGE_PHONE = {width: 390, height: 844};
const COLOR_SCHEMES = ['dark', 'light'] as const;
const LAYOUT_DELAY_MS = 250;

async function waitForLayout(page: Page): Promise<void> {
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}

/** Runs in the browser. Returns the names of the controls with a side below `minSize`. */
function listSmallControls(minSize: number): string[] {
  const roles = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch'];
  const selector = roles.map(role => `[role="${role}"]`).join();
  return [...document.querySelectorAll<HTMLElement>(selector)]
    .filter(
      control =>
        control.checkVisibility() && !control.closest('[aria-hidden="true"]'),
    )
    .filter(
      control => Math.min(control.offsetWidth, control.offsetHeight) < minSize,
    )
    .map(control => control.ariaLabel ?? control.innerText);
}

/** Fails the test on a small touch target, or on a serious or critical axe finding in either theme. */
export async function checkAccessibility(
  page: Page,
  name: string,
): Promise<void> {
  expect
    .soft(
      await page.evaluate(listSmallControls, minTouchSize),
      `${name}: small touch targets`,
    )
    .toEqual([]);
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({colorScheme});
    await waitForLayout(page);
    const {violations} = await new AxeBuilder({page})
      .options({resultTypes: ['violations']})
      // Both rules are about the Tab key. A phone's screen reader skips aria-hidden views and scrolls any list.
      .disableRules(['aria-hidden-focus', 'scrollable-region-focusable'])
      .analyze();
    const findings = violations
      .filter(({impact}) => impact === 'serious' || impact === 'critical')
      .flatMap(({id, nodes}) => nodes.map(node => `${id}: ${node.html}`));
    expect.soft(findings, `${name} in the ${colorScheme} theme`).toEqual([]);
  }
}

/** Saves the current state at both phone sizes in both themes, and once with large text. */
export async function saveScreenshots(
  page: Page,
  pathPrefix: string,
): Promise<void> {
  for (const viewport of [SMALL_PHONE, LARGE_PHONE]) {
    await page.setViewportSize(viewport);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({colorScheme});
      await waitForLayout(page);
      await page.screenshot({
        path: `${pathPrefix}-${viewport.width}-${colorScheme}.png`,
      });
    }
  }
  await page.evaluate(scaleText, maxFontScale);
  await waitForLayout(page);
  await page.screenshot({path: `${pathPrefix}-large-text.png`});
  await page.evaluate(() => document.getElementById('text-scale')?.remove());
}

/** Runs in the browser, which has no system text size. Screen titles and tab labels do not scale. */
function scaleText(scale: number): void {
  const rules = [
    ...document.querySelectorAll<HTMLElement>('[dir="auto"], input, textarea'),
  ].map((element, index) => {
    const {top, bottom} = element.getBoundingClientRect();
    const isTitle = element.matches('h1') && top < 40;
    const isTabLabel =
      element.matches('[role="tab"] *') && bottom > innerHeight - 20;
    const factor = isTitle || isTabLabel ? 1 : scale;
    const {fontSize, lineHeight} = getComputedStyle(element);
    element.dataset.textIndex = String(index);
    return `[data-text-index="${index}"] {
      font-size: calc(${fontSize} * ${factor}) !important;
      line-height: calc(${lineHeight} * ${factor}) !important;
    }`;
  });
  document.head.insertAdjacentHTML(
    'beforeend',
    `<style id="text-scale">${rules.join('')}</style>`,
  );
}
