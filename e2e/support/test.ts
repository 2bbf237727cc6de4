import AxeBuilder from '@axe-core/playwright';
import {expect, test as baseTest} from '@playwright/test';

import {AppDriver} from './AppDriver';

async function findSeriousViolations(page) {
  const {violations} = await new AxeBuilder({page}).setLegacyMode().analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) => nodes.map(node => `${id}: ${node.html}`));
}

// A loading state is empty until its spinner appears.
function waitForProgressIndicator(page) {
  return page.locator('[role=progressbar]:not(:empty)').filter({visible: true}).last().waitFor();
}

export const test = baseTest.extend({
  fontScale: [1, {option: true}],

  app: async ({page, locale, fontScale}, provide) => {
    const pageErrors = [];
    page.on('pageerror', error => pageErrors.push(error));
    await provide(new AppDriver(page, locale, fontScale));
    expect(pageErrors).toEqual([]);
  },

  /** Another device: a browser context with its own storage. */
  secondApp: async ({browser, locale}, provide) => {
    const context = await browser.newContext();
    await provide(new AppDriver(await context.newPage(), locale));
    await context.close();
  },

  /** Translates into the project's language, so that one scenario serves every variant. */
  t: async ({app}, provide) => {
    await provide(app.t);
  },

  /**
   * Saves build/<project>/<name>.png, and fails on a serious accessibility violation. It waits
   * until the app is idle, or with `isBusy` for a progress indicator, and scrolls to the `subject`
   * locator.
   */
  captureScreen: async ({app, page}, provide, {project}) => {
    await provide(async (name, {isBusy = false, subject = undefined} = {}) => {
      await subject?.waitFor();
      await (isBusy ? waitForProgressIndicator(page) : app.waitUntilIdle());
      await app.waitUntilStable();
      if (subject) {
        await subject.scrollIntoViewIfNeeded();
        await app.waitUntilStable();
      }
      await page.screenshot({path: `build/${project.name}/${name}.png`});
      expect.soft(await findSeriousViolations(page), name).toEqual([]);
    });
  },
});

export {expect};
