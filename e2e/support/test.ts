import AxeBuilder from '@axe-core/playwright';
import {expect, test as baseTest} from '@playwright/test';

import {createI18n, resolveLanguage} from '@i18n/createI18n';

import {AppDriver} from './AppDriver';

// Longer than the toast's entrance and the spinner's delay.
const ANIMATION_TIMEOUT_MS = 400;

async function findSeriousViolations(page) {
  const {violations} = await new AxeBuilder({page}).setLegacyMode().analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) => nodes.map(node => `${id}: ${node.html}`));
}

export const test = baseTest.extend({
  fontScale: [1, {option: true}],

  app: async ({page, fontScale}, provide) => {
    const pageErrors = [];
    page.on('pageerror', error => pageErrors.push(error));
    await provide(new AppDriver(page, fontScale));
    expect(pageErrors).toEqual([]);
  },

  /** Translates into the project's language, so that one scenario serves every variant. */
  t: async ({locale}, provide) => {
    await provide(createI18n(resolveLanguage('system', [locale])).t);
  },

  /** Saves build/<project>/<name>.png, and fails on a serious accessibility violation. */
  captureScreen: async ({page}, provide, {project}) => {
    await provide(async name => {
      await page.evaluate(() => document.fonts.ready);
      await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
      await page.screenshot({path: `build/${project.name}/${name}.png`});
      expect.soft(await findSeriousViolations(page), name).toEqual([]);
    });
  },
});

export {expect};
