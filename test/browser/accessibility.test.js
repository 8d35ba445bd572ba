import {SAMPLE_SESSIONS} from '../../dev/samples/sampleSessions';
import {
  applyFontScale,
  listAxeViolations,
  listClippedTexts,
} from './support/pageAudit';
import {setUpBrowser} from './support/pageDriver';

const SMALL_PHONE = {viewport: {width: 320, height: 568}};

const openApp = setUpBrowser();

/** Returns axe's findings, and the texts that clip at 200% size. */
const auditPage = async (page) => {
  const violations = await listAxeViolations(page);
  await applyFontScale(page, 2);
  return [...violations, ...(await listClippedTexts(page))];
};

test.each(Object.keys(SAMPLE_SESSIONS))(
  'the summary of "%s" passes the audit',
  async (sampleName) => {
    const {page, addSample, openLastSession} = await openApp(SMALL_PHONE);
    await addSample(sampleName);
    await openLastSession();
    expect(await auditPage(page)).toEqual([]);
  },
);

test.each([
  ['No sessions yet', []],
  ['Your sessions will appear here', ['History']],
  ['Grace period', ['Settings']],
  ['Delete all data', ['Settings', 'Delete all data']],
  ['You are in view', ['Setup guide']],
  ['Get ready', ['Setup guide', 'Continue']],
  ['Monitoring', ['Setup guide', 'Continue']],
])('the screen that says "%s" passes the audit', async (text, buttonNames) => {
  const {page, pressButton, waitForText} = await openApp(SMALL_PHONE);
  for (const name of buttonNames) {
    await pressButton(name);
  }
  await waitForText(text);
  expect(await auditPage(page)).toEqual([]);
});

test('a full History passes the audit', async () => {
  const {page, addSample, pressButton} = await openApp(SMALL_PHONE);
  await addSample('A fortnight of history');
  await pressButton('History');
  expect(await auditPage(page)).toEqual([]);
});
