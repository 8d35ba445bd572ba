import {POSE} from '../../dev/simulation/readings';
import {createSessionSimulator} from '../../dev/simulation/sessionSimulator';

const sitForMinutes = (minutes, settings) => {
  const simulator = createSessionSimulator({
    rateHz: 1,
    settings: {standUpMinutes: 20, ...settings},
  });
  simulator.feedPose(POSE.upright, minutes * 60);
  return simulator;
};

const getReminderMinutes = (simulator) =>
  simulator.getOutcomes('standUp').map(({atSec}) => Math.round(atSec / 60));

test('an ignored card prompts once per interval', () => {
  expect(getReminderMinutes(sitForMinutes(65))).toEqual([20, 40, 60]);
});

test('no reminder fires when switched off', () => {
  expect(
    getReminderMinutes(sitForMinutes(65, {standUpEnabled: false})),
  ).toEqual([]);
});

test.each([
  ['snoozeStandUp', [20, 28, 48]],
  ['completeStandUp', [20, 43]],
])('%s counts from the tap', (type, expectedMinutes) => {
  const simulator = sitForMinutes(23);
  simulator.sendInput({type});
  simulator.feedPose(POSE.upright, 26 * 60);
  expect(getReminderMinutes(simulator)).toEqual(expectedMinutes);
});

test.each([
  ['1 min away suspends', 60, true, 21],
  ['2 min away resets', 125, true, 37],
  ['2 min unseen with auto-pause off resets', 125, false, 37],
])('%s the timer', (_, awaySec, autoPause, expectedMinute) => {
  const simulator = sitForMinutes(15, {autoPause});
  simulator.feedPose(POSE.nobody, awaySec);
  simulator.feedPose(POSE.upright, 21 * 60);
  expect(getReminderMinutes(simulator)).toEqual([expectedMinute]);
});

test('2 min paused clears the card and the timer', () => {
  const simulator = sitForMinutes(25);
  simulator.sendInput({type: 'pause', state: 'paused_user'});
  simulator.advanceClock(120);
  expect(simulator.getMonitor().standUp).toMatchObject({
    isCardVisible: false,
    seatedMs: 0,
  });
});
