import {launchChromium} from '../../../dev/chromium/launchChromium';

const ACTION_TIMEOUT_MS = 90000;

const createDriver = (page) => {
  const app = page.locator('#app');
  const panel = page.locator('#panel');

  const waitForText = (text) =>
    app.getByText(text).filter({visible: true}).first().waitFor();

  const pressButton = (name) =>
    page
      .locator('#app, [role="dialog"]')
      .getByRole('button', {name, exact: true})
      .first()
      .click();

  return {
    page,
    app,
    waitForText,
    pressButton,
    setControl: (label) =>
      panel.getByLabel(label, {exact: true}).dispatchEvent('click'),
    addSample: async (name) => {
      const reload = page.waitForEvent('load');
      await panel
        .getByRole('button', {name, exact: true})
        .dispatchEvent('click');
      await reload;
      await waitForText('Last session');
    },
    openLastSession: async () => {
      await pressButton(/, From /);
      await waitForText('Longest good streak');
    },
    /** Returns every IndexedDB and localStorage entry of the origin. */
    readStoredRows: async () => {
      const {origins} = await page.context().storageState({indexedDB: true});
      return origins.flatMap(({indexedDB, localStorage}) => [
        ...indexedDB.flatMap(({stores}) =>
          stores.flatMap(({records}) => records),
        ),
        ...localStorage.map(({name, value}) => ({key: name, value})),
      ]);
    },
  };
};

/** Registers the browser's lifecycle hooks and returns openApp(contextOptions). */
export const setUpBrowser = (getChromiumArgs = () => []) => {
  let browser;
  beforeAll(async () => {
    browser = await launchChromium(getChromiumArgs());
  });
  afterEach(() =>
    Promise.all(browser.contexts().map((context) => context.close())),
  );
  afterAll(() => browser.close());

  return async (contextOptions) => {
    const context = await browser.newContext({
      viewport: {width: 390, height: 844},
      locale: 'en-GB',
      ...contextOptions,
    });
    const requestUrls = [];
    context.setDefaultTimeout(ACTION_TIMEOUT_MS);
    context.on('request', (request) => requestUrls.push(request.url()));
    const page = await context.newPage();
    await page.goto(process.env.DEV_SERVER_URL);
    const driver = createDriver(page);
    await driver.waitForText('No sessions yet');
    return {...driver, requestUrls};
  };
};

/** Drags with the mouse between two fractions of `locator`'s width. */
export const dragAcross = async (locator, fromFraction, toFraction) => {
  await locator.scrollIntoViewIfNeeded();
  const {x, y, width, height} = await locator.boundingBox();
  const {mouse} = locator.page();
  await mouse.move(x + width * fromFraction, y + height / 2);
  await mouse.down();
  await mouse.move(x + width * toFraction, y + height / 2, {steps: 10});
  await mouse.up();
};
