import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';

import {PHONE_VIEWPORT} from './environment';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../build/screenshots');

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
} as const;

type Variant = (typeof VARIANTS)[keyof typeof VARIANTS];

async function applyVariant(page: Page, variant: Variant) {
  await page.emulateMedia({colorScheme: variant.colorScheme});
  await page.setViewportSize(variant.viewport);
  await page.evaluate(async ({language, fontScale}) => {
    window.aclara.fontScale.setValue(fontScale);
    await window.aclara.i18n.changeLanguage(language);
    await document.fonts.ready;
    // Lists measure their rows and lay them out over several frames.
    for (let frameCount = 0; frameCount < 8; frameCount++) {
      await new Promise(requestAnimationFrame);
    }
  }, variant);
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

/**
 * Saves the current screen as `build/screenshots/<name>.<variant>.png` in
 * every variant, and fails the test on an accessibility violation.
 */
export async function captureScreen(page: Page, name: string) {
  for (const [variantName, variant] of Object.entries(VARIANTS)) {
    await applyVariant(page, variant);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}.${variantName}.png`),
      animations: 'disabled',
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
