import type { Page } from '@playwright/test';
import axeCore from 'axe-core';
import { MIN_TOUCH_SIZE } from '../../../src/theme/metrics';
import { DARK_PALETTE } from '../../../src/theme/palette';
import { listClippedTexts, listHiddenMainActions } from './layoutAudit';

/** Android's status bar and gesture bar. */
const SYSTEM_BAR_INSETS = { top: 24, bottom: 24 };

declare const axe: typeof axeCore;

/** Each `list…` function runs in the page, and describes every problem of its kind. */
async function listAxeViolations() {
  const { violations } = await axe.run({ resultTypes: ['violations'] });
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
    );
}

function listControlProblems(minSize: number) {
  const controlRoles = ['button', 'checkbox', 'radio', 'switch', 'slider', 'textbox'];
  // The sheet library's backdrop accepts no props. The sheet's Cancel button has the same effect.
  const excludedSelector = '[aria-hidden=true], [aria-modal] [data-testid=TouchableOpacity]';
  axe.setup();
  const problems = [...document.querySelectorAll('body *')].flatMap((element) => {
    if (!element.checkVisibility() || element.closest(excludedSelector)) return [];
    const role = axe.commons.aria.getRole(element) ?? 'none';
    const hasControlRole = controlRoles.includes(role);
    // A `Pressable` without a role is still focusable and has the pointer cursor.
    const isPressable =
      element.hasAttribute('tabindex') && getComputedStyle(element).cursor === 'pointer';
    if (!hasControlRole && !isPressable) return [];

    const name = axe.commons.text.accessibleText(element);
    const { width, height } = element.getBoundingClientRect();
    const isValid = hasControlRole && name !== '' && Math.round(Math.min(width, height)) >= minSize;
    return isValid ? [] : `control: role ${role}, name "${name}", size ${width} x ${height}`;
  });
  axe.teardown();
  return problems;
}

/** Screens clip their content, so the document's own scroll width would hide an overflow. */
function listOverflowProblems() {
  function isScrollableSideways(element: Element | null): boolean {
    if (!element) return false;
    const { overflowX } = getComputedStyle(element);
    return ['auto', 'scroll'].includes(overflowX) || isScrollableSideways(element.parentElement);
  }

  const { scrollWidth, clientWidth } = document.documentElement;
  if (scrollWidth > clientWidth) return [`overflow: document width ${scrollWidth}`];
  return [...document.querySelectorAll('[dir=auto], [role], input, svg')].flatMap((element) => {
    const { left, right } = element.getBoundingClientRect();
    const isOutside = left < -1 || right > clientWidth + 1;
    return isOutside && !isScrollableSideways(element)
      ? `overflow: "${element.textContent}" spans ${left} to ${right}`
      : [];
  });
}

/** Chromium discards the insets at a navigation. */
async function prepareDocument(page: Page) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SYSTEM_BAR_INSETS });
  await page.locator(`#root [style*="padding: ${SYSTEM_BAR_INSETS.top}px"]`).first().waitFor();
  await page.evaluate(axeCore.source);
}

/** The accessibility and layout problems of what `page` shows now. */
export async function listScreenProblems(page: Page): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in globalThis))) await prepareDocument(page);
  return [
    ...(await page.evaluate(listAxeViolations)),
    ...(await page.evaluate(listControlProblems, MIN_TOUCH_SIZE)),
    ...(await page.evaluate(listOverflowProblems)),
    ...(await page.evaluate(listClippedTexts)),
    ...(await page.evaluate(listHiddenMainActions, {
      insets: SYSTEM_BAR_INSETS,
      primaryColor: DARK_PALETTE.accentFill,
    })),
  ];
}
