// On the ring, a quarter turn from the start of the first slice.
const FIRST_SLICE_POSITION = {x: 95, y: 53};
// Fits every chart without scrolling, at any font size.
const TALL_VIEWPORT_HEIGHT = 2400;

/** Without `seed`, loads the demo data. */
export async function launchInsights(app, seed = undefined) {
  await app.launchWithLedger(seed);
  await app.openTab('Insights');
}

/** The chart mounts with empty paths, and computes them in an effect. */
export function waitForBalanceLine(app) {
  const card = app.getControl('group', app.t('insights.balance.title'));
  return card.locator('svg path[d*="L"]').first().waitFor({state: 'attached'});
}

/** The previous period's charts stay on screen until the new ones have loaded. */
export async function selectPeriod(app, period) {
  const flowCard = app.getControl('group', app.t('insights.flow.title'));
  await flowCard.waitFor();
  await app.waitUntilStable();
  const previousText = await flowCard.textContent();
  await app.pressControl('radio', app.t(`insights.periods.${period}`));
  await flowCard.filter({hasNotText: previousText}).waitFor();
  await waitForBalanceLine(app);
}

function getSharesCard(app) {
  return app.getControl('group', app.t('insights.shares.title'));
}

/**
 * On the web only, the chart locates a press from its position at layout time, which scrolling
 * invalidates. The press therefore happens in a viewport that does not scroll.
 */
export async function pressFirstSlice(app) {
  const viewport = app.page.viewportSize();
  await app.page.setViewportSize({...viewport, height: TALL_VIEWPORT_HEIGHT});
  await app.waitUntilStable();
  await getSharesCard(app).locator('svg').click({force: true, position: FIRST_SLICE_POSITION});
  await app.page.setViewportSize(viewport);
}

export function getLegendRow(app, containerName) {
  return getSharesCard(app).getByRole('group', {name: `${containerName},`});
}
