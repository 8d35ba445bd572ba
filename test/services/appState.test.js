import {AppState} from 'react-native';
import {appState} from '../../src/services/appState';

const recordChanges = (initialState, states) => {
  const changes = [];
  AppState.currentState = initialState;
  appState.addListener((isForeground) => changes.push(isForeground));
  const [, emitChange] = AppState.addEventListener.mock.lastCall;
  states.forEach((state) => emitChange(state));
  return changes;
};

test('reports each move to and from the background once', () => {
  const states = ['inactive', 'background', 'inactive', 'active'];

  expect(recordChanges('active', states)).toEqual([false, true]);
});

test("does not treat iOS's inactive state as the background", () => {
  expect(recordChanges('active', ['inactive', 'active'])).toEqual([]);
});

test('reports the foreground to a listener added in the background', () => {
  expect(recordChanges('background', ['active'])).toEqual([true]);
});

test('the returned function removes the subscription', () => {
  const remove = jest.fn();
  AppState.addEventListener.mockReturnValueOnce({remove});
  const removeListener = appState.addListener(jest.fn());

  removeListener();

  expect(remove).toHaveBeenCalledTimes(1);
});
