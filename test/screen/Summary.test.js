import {fireEvent, screen} from '@testing-library/react-native';
import {
  expectNoText,
  expectText,
  launchApp,
  performAccessibilityAction,
  pressButton,
} from '../support/appDriver';
import {createScriptedEntry} from '../support/sessionFixtures';

const SESSION_CARD = /Jan, /;

const openSummary = async (steps, {is24Hour, ...scriptOptions} = {}) => {
  const phone = await launchApp({
    is24Hour,
    entries: [createScriptedEntry(steps, scriptOptions)],
  });
  await pressButton(SESSION_CARD);
  return phone;
};

const expectLabel = (label) =>
  expect(screen.getByLabelText(label)).toBeOnTheScreen();

const stepChart = (actionName) =>
  performAccessibilityAction(
    screen.getByRole('adjustable', {name: /^Good posture/}),
    actionName,
  );

describe('cases', () => {
  test('59 s tracked is too short to score, and shows the durations', async () => {
    await openSummary([['upright', 60]]);
    expectText('Too short to score');
    expectText('59 s tracked in 1 min.');
  });

  test('60 s tracked has a score', async () => {
    await openSummary([['upright', 61]]);
    expectLabel(
      '100 percent in good posture: 1 minute of the 1 minute tracked.',
    );
  });

  test.each([2400, 15000])(
    '%d s with nothing tracked explains why and links to Setup',
    async (durationSec) => {
      await openSummary([['nobody', durationSec]]);
      expectText('Too short to score');
      expectText('The camera had no clear view of you.');
      await pressButton('Check your setup');
      expectText(/^Place the phone at your side/);
    },
  );

  test('under 10 minutes, durations have minutes and seconds', async () => {
    await openSummary([
      ['upright', 200],
      ['crane', 46],
    ]);
    expectText('3 min 25 s of the 4 min 5 s tracked.');
  });

  test('under 10 minutes, bars have a capped width', async () => {
    await openSummary([['upright', 120]]);
    fireEvent(screen.getByTestId('chart-plot', {hidden: true}), 'layout', {
      nativeEvent: {layout: {width: 300}},
    });
    expect(
      screen
        .getAllByTestId('percent-bar', {hidden: true})
        .map(({props}) => props.width),
    ).toEqual([28, 28]);
  });

  test('a score that rounds to 100 with an alert gets no praise', async () => {
    await openSummary([
      ['upright', 1500],
      ['crane', 7],
    ]);
    expectLabel(/^100 percent/);
    expectLabel('Posture reminders: Neck 1, Torso 0');
    expectNoText(/perfect|No reminders/i);
  });

  test.each([
    [
      'pause',
      'Ended automatically after 4 hours away or paused. Last activity at 9:22.',
    ],
    ['kill', 'Ended when the app was closed. Last activity at 9:22.'],
  ])('a session ended by a long %s says so', async (action, expectedText) => {
    await openSummary([
      ['upright', 1201],
      [action, 20000],
    ]);
    expectText(expectedText);
  });

  test('a session that ends while away counts that absence', async () => {
    await openSummary([
      ['upright', 600],
      ['nobody', 302],
    ]);
    expectText('Once, 5 min');
  });

  test('with auto-pause off, an absence is not measured', async () => {
    await openSummary(
      [
        ['upright', 1800],
        ['nobody', 240],
      ],
      {settings: {autoPause: false}},
    );
    expectLabel('Not measured: 4 minutes');
    expectLabel('Away: 0 minutes');
  });

  test('a session across midnight shows both dates', async () => {
    await openSummary([['upright', 1800]], {startedAt: '2027-01-10T23:45:00Z'});
    expectText('Sunday 10 January, 23:45 to Monday 11 January, 0:15');
  });

  test('unreadable buckets leave the figures, and Retry restores the chart', async () => {
    const phone = await launchApp({
      entries: [createScriptedEntry([['upright', 901]])],
    });
    phone.storage.unreadableKeys.add('timelines:2027-01-12');
    await pressButton(SESSION_CARD);
    expectText('15 min of the 15 min tracked.');
    expectText('The chart is unavailable for this session.');

    phone.storage.unreadableKeys.clear();
    await pressButton('Retry');
    expectText('Each bar is 1 minute');
  });
});

test('shows every figure of a session', async () => {
  await openSummary([
    ['upright', 2820],
    ['slouch', 185],
    ['nobody', 600],
    ['upright', 300],
    ['nobody', 60],
    ['upright', 300],
    ['nobody', 180],
    ['pause', 840],
    ['upright', 120],
  ]);
  const labels = screen
    .getAllByRole('group')
    .map(({props}) => props['aria-label']);
  expect(labels).toEqual([
    'Longest good streak: 47 minutes',
    'Posture reminders: Neck 0, Torso 6',
    'Stand-up reminders: 1',
    'Time away: 2 times, longest 10 minutes',
    'Total: 1 hour 30 minutes',
    'Tracked: 1 hour 2 minutes',
    'In good posture: 59 minutes',
    'Away: 14 minutes',
    'Paused: 14 minutes',
  ]);
});

test.each([
  [
    '9 min of the 10 min tracked.',
    [
      ['upright', 570],
      ['crane', 85],
    ],
  ],
  [
    '50 s of the 1 min 24 s tracked.',
    [
      ['upright', 45],
      ['crane', 40],
      ['pause', 600],
    ],
  ],
])('the headline "%s" agrees with the score', async (expectedText, steps) => {
  await openSummary(steps);
  expectText(expectedText);
});

test('follows the 12-hour setting', async () => {
  await openSummary([['upright', 120]], {is24Hour: false});
  expectText('Tuesday 12 January, 9:02 AM-9:04 AM');
});

test('the chart has a spoken overview', async () => {
  await openSummary([
    ['upright', 60],
    ['crane', 120],
  ]);
  expectLabel(
    'Good posture through the session. Each bar is 1 minute. Lowest 0 percent, highest 100 percent.',
  );
});

test('a screen reader steps through the periods', async () => {
  await openSummary([
    ['upright', 60],
    ['crane', 120],
  ]);
  await stepChart('increment');
  await stepChart('increment');
  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({
    text: '9:03-9:04, 8% good, 1 minute tracked, 2 neck reminders',
  });
  await stepChart('decrement');
  expectText('9:02-9:03, 100% good, 1 min tracked');
});

test('"How this is measured" expands', async () => {
  await openSummary([['upright', 120]]);
  await pressButton('How this is measured');
  expectText('Time away or paused is left out of the score.');
});

describe('Delete session', () => {
  test('removes both rows after confirmation', async () => {
    const phone = await openSummary([['crane', 120]]);
    await pressButton('Delete session');
    await pressButton('Delete');
    expectText('No sessions yet');
    expect([...phone.storage.rows.keys()].sort()).toEqual([
      'calibration',
      'session',
      'settings',
    ]);
  });

  test('keeps the session on Cancel', async () => {
    const phone = await openSummary([['crane', 120]]);
    await pressButton('Delete session');
    await pressButton('Cancel');
    expect(phone.readRow('sessions:2027-01-12')).toHaveLength(1);
  });

  test('reports a failure', async () => {
    const phone = await openSummary([['crane', 120]]);
    phone.storage.multiRemove = () => Promise.reject(new Error('I/O error'));
    await pressButton('Delete session');
    await pressButton('Delete');
    expectText(/could not be deleted/);
  });
});
