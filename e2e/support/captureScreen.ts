import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import {expect, type Locator, type Page} from '@playwright/test';

import {PHONE_VIEWPORT} from './environment';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../build/screenshots');

interface Variant {
  colorScheme: 'light' | 'dark';
  language: 'es' | 'en';
  viewport: {width: number; height: number};
  fontScale: number;
}

const VARIANTS = {
  light: {
    colorScheme: 'light',
    language: 'es',
    viewport: PHONE_VIEWPORT,
    fontScale: 1,
  },
  'dark-en': {
    colorScheme: 'dark',
    language: 'en',
    viewport: PHONE_VIEWPORT,
    fontScale: 1,
  },
  'large-text': {
    colorScheme: 'light',
    language: 'es',
    viewport: {width: 320, height: 720},
    fontScale: 2,
  },
} satisfies Record<string, Variant>;

async function waitForLayout(page: Page) {
  await page.evaluate(async () => {
    await document.fonts.ready;
    // Lists measure their rows and lay them out over several frames.
    for (let frameCount = 0; frameCount < 8; frameCount++) {
      await new Promise(requestAnimationFrame);
    }
  });
}

async function applyVariant(page: Page, variant: Variant) {
  await page.emulateMedia({colorScheme: variant.colorScheme});
  await page.setViewportSize(variant.viewport);
  await page.evaluate(async ({language, fontScale}) => {
    window.aclara.fontScale.setValue(fontScale);
    await window.aclara.i18n.changeLanguage(language);
  }, variant);
  await waitForLayout(page);
}

async function findAccessibilityViolations(page: Page): Promise<string[]> {
  const {violations} = await new AxeBuilder({page})
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    // A phone scrolls by touch; the rule is about a desktop browser's keyboard.
    .disableRules('scrollable-region-focusable')
    .exclude('#preview')
    .analyze();
  return violations.flatMap(({id, nodes}) =>
    nodes.map(
      node => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`,
    ),
  );
}

async function captureVariants(
  page: Page,
  name: string,
  showVariant: (variant: Variant) => Promise<void>,
) {
  for (const [variantName, variant] of Object.entries(VARIANTS)) {
    await showVariant(variant);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}.${variantName}.png`),
      animations: 'disabled',
      // A browser outlines the first button of a dialog, which a phone does not.
      style: ':focus-visible {outline: none}',
    });
    // Large text changes neither the roles nor the colours.
    if (variant.fontScale === 1) {
      expect
        .soft(await findAccessibilityViolations(page), `${name}.${variantName}`)
        .toEqual([]);
    }
  }
  await applyVariant(page, VARIANTS.light);
}

/**
 * Saves the current screen as `build/screenshots/<name>.<variant>.png` in
 * every variant, and fails the test on an accessibility violation. Each
 * variant scrolls to `subject`, which large text may push off the screen.
 */
export async function captureScreen(
  page: Page,
  name: string,
  subject?: Locator,
) {
  await captureVariants(page, name, async variant => {
    await applyVariant(page, variant);
    await subject?.scrollIntoViewIfNeeded();
  });
}

/**
 * Like `captureScreen`, for the confirmation dialog or the field errors that
 * pressing `control` shows. Their text is translated at the press, so every
 * variant presses `control` again. They are still showing on return.
 */
export async function captureAfterPress(
  page: Page,
  name: string,
  control: Locator,
) {
  const dialog = page.getByRole('dialog');
  await captureVariants(page, name, async variant => {
    await expect(async () => {
      // A modal ignores the key until it has faded in.
      await page.keyboard.press('Escape');
      await expect(dialog).toBeHidden({timeout: 1000});
    }).toPass();
    // `control` matches a Spanish label.
    await applyVariant(page, {...variant, language: 'es'});
    const element = await control.elementHandle();
    await applyVariant(page, variant);
    await element!.click();
    await dialog.or(page.getByRole('alert')).first().waitFor();
    await waitForLayout(page);
  });
}
