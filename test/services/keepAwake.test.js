import {loadService} from './support/loadService';

test.each([true, false])('setEnabled(%s) sets the native flag', (isEnabled) => {
  const setFlag = jest.fn();
  const keepAwake = loadService('keepAwake', 'ios', {
    ReactNativeKCKeepAwake: {
      activate: () => setFlag(true),
      deactivate: () => setFlag(false),
    },
  });

  keepAwake.setEnabled(isEnabled);

  expect(setFlag.mock.calls).toEqual([[isEnabled]]);
});
