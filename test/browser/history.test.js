import {dragAcross, setUpBrowser} from './support/pageDriver';

const openApp = setUpBrowser();

const swipeOnlySession = async () => {
  const driver = await openApp();
  await driver.addSample('25 minutes');
  await driver.pressButton('History');
  await dragAcross(driver.app.getByRole('button', {name: /25 min/}), 0.8, 0.3);
  return driver;
};

test('a swipe deletes a session after confirmation', async () => {
  const {pressButton, waitForText, readStoredRows} = await swipeOnlySession();
  await pressButton('Delete');
  await waitForText('Your sessions will appear here');
  expect((await readStoredRows()).filter(({key}) => key.includes(':'))).toEqual(
    [],
  );
});

test('after a cancelled swipe, the session still opens', async () => {
  const {app, pressButton, openLastSession} = await swipeOnlySession();
  await pressButton('Cancel');
  await openLastSession();
  expect(await app.getByLabel('Total: 25 minutes').count()).toBe(1);
});
