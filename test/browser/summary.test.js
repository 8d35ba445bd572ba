import {dragAcross, setUpBrowser} from './support/pageDriver';

// The full day runs from 9:02 to 17:14 in bars of 10 minutes.
const BAR_COUNT = 50;

const openApp = setUpBrowser();

const openFullDay = async (contextOptions) => {
  const driver = await openApp(contextOptions);
  await driver.addSample('Full day');
  await driver.openLastSession();
  return {...driver, plots: driver.app.getByTestId('chart-plot')};
};

const tapAtFraction = async (plot, fraction) => {
  const {width} = await plot.boundingBox();
  await plot.tap({position: {x: width * fraction, y: 5}});
};

test('a touch selects the period beneath it', async () => {
  const {app, plots} = await openFullDay({hasTouch: true});
  await tapAtFraction(plots.first(), 8.5 / BAR_COUNT);
  expect(await app.innerText()).toContain(
    '10:22-10:32, 100% good, 10 min tracked',
  );
});

test('a drag moves the selection', async () => {
  const {app, plots} = await openFullDay();
  await dragAcross(plots.first(), 0.5 / BAR_COUNT, 22.5 / BAR_COUNT);
  expect(await app.innerText()).toContain('12:42-12:52, nothing tracked');
});

test('a drag past the edge selects the last period', async () => {
  const {app, plots} = await openFullDay();
  await dragAcross(plots.first(), 0.5, 1.05);
  expect(await app.innerText()).toContain('17:12-17:14');
});

test('a grouped bar opens its minutes', async () => {
  const {app, plots} = await openFullDay({hasTouch: true});
  await tapAtFraction(plots.first(), 8.5 / BAR_COUNT);
  await tapAtFraction(plots.nth(1), 0.35);
  expect(await plots.nth(1).getByTestId('percent-bar').count()).toBe(10);
  expect(await app.innerText()).toContain(
    '10:25-10:26, 100% good, 1 min tracked',
  );
});

test('the chart fits the first screen between the system bars', async () => {
  const {app, plots} = await openFullDay({
    viewport: {width: 390, height: 844 - 47 - 34},
  });
  const plotBox = await plots.boundingBox();
  const doneBox = await app.getByRole('button', {name: 'Done'}).boundingBox();
  expect(plotBox.y + plotBox.height).toBeLessThan(doneBox.y);
});

test('Delete removes the session, its buckets and its events, also after a reload', async () => {
  const {page, pressButton, waitForText, readStoredRows} = await openFullDay();
  await pressButton('Delete session');
  await pressButton('Delete');
  await waitForText('No sessions yet');
  await page.reload();
  await waitForText('No sessions yet');
  expect((await readStoredRows()).map(({key}) => key)).toEqual([
    'calibration',
    'session',
    'settings',
  ]);
});
