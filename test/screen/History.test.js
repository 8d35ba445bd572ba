import {fireEvent, screen} from '@testing-library/react-native';
import {DEFAULT_START_WALL_MS} from '../../dev/simulation/simulatedPhone';
import {createMemoryStorage} from '../../dev/simulation/memoryStorage';
import {
  expectNoText,
  expectText,
  launchApp,
  performAccessibilityAction,
  performAction,
  pressButton,
} from '../support/appDriver';
import {DAY_MS, createExactEntry} from '../support/sessionFixtures';

const createPastEntry = (daysAgo, percent = 50) =>
  createExactEntry([[25, percent]], {
    startedAtMs: DEFAULT_START_WALL_MS - daysAgo * DAY_MS,
  });

const openHistory = async (options) => {
  const phone = await launchApp({
    entries: [createPastEntry(3, 0), createPastEntry(1, 90)],
    ...options,
  });
  await pressButton('History');
  return phone;
};

const listCardLabels = () =>
  screen
    .getAllByRole('button', {name: /Jan, /})
    .map(({props}) => props.accessibilityLabel);

test('lists sessions newest first with date, duration and score', async () => {
  await openHistory();
  expect(listCardLabels()).toEqual([
    'Mon 11 Jan, 25 min, From 9:02, 90%',
    'Sat 9 Jan, 25 min, From 9:02, 0%',
  ]);
});

test('a day at 0% is a stub and a day with no score is a gap', async () => {
  await openHistory();
  expect(
    screen.getAllByTestId('percent-bar').map(({props}) => props.height),
  ).toEqual([3, 108]);
});

test("Done on a session's summary leads to Home", async () => {
  await openHistory();
  await pressButton(/9 Jan/);
  expectText('Saturday 9 January, 9:02-9:27');
  await pressButton('Done');
  expectText('Start Session');
});

test('the screen reader action deletes a session after confirmation', async () => {
  await openHistory();
  await performAccessibilityAction(
    screen.getByRole('button', {name: /11 Jan/}),
    'delete',
  );
  await pressButton('Delete');
  expect(listCardLabels()).toEqual(['Sat 9 Jan, 25 min, From 9:02, 0%']);
});

test('reaching the end of the list loads older sessions', async () => {
  await openHistory({
    entries: Array.from({length: 20}, (_, daysAgo) => createPastEntry(daysAgo)),
  });
  await performAction(() =>
    fireEvent(screen.getByTestId('session-list'), 'endReached'),
  );
  expect(screen.getByTestId('session-list').props.data).toHaveLength(20);
});

test('an unreadable day shows an error beside the others until Retry succeeds', async () => {
  const {storage: savedStorage} = await openHistory();
  screen.unmount();
  const storage = createMemoryStorage(savedStorage.rows);
  storage.unreadableKeys.add('sessions:2027-01-11');
  await openHistory({storage, entries: []});
  expectText(/could not be read/);
  expect(listCardLabels()).toHaveLength(1);

  storage.unreadableKeys.clear();
  await pressButton('Retry');
  expectNoText(/could not be read/);
  expect(listCardLabels()).toHaveLength(2);
});
