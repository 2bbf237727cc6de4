// On the ring, a quarter turn from the start of the first slice.
const FIRST_SLICE_POSITION = {x: 95, y: 53};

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

export async function pressFirstSlice(app) {
  const donut = getSharesCard(app).locator('svg');
  await donut.scrollIntoViewIfNeeded();
  // A scroll event that arrives during a press cancels the press.
  await app.waitUntilStable();
  await donut.click({force: true, position: FIRST_SLICE_POSITION});
}

/** The tooltip is hidden from screen readers, which distinguishes it from the legend. */
export function getSliceTooltip(app, containerName) {
  return getSharesCard(app).locator('[aria-hidden=true]', {hasText: containerName});
}
