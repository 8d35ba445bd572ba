import {EVENT_EMITTER_METHODS, loadService} from './support/loadService';

test.each([
  {batteryState: 'unplugged', batteryLevel: 0.15, isUnplugged: true},
  {batteryState: 'charging', batteryLevel: 0.15, isUnplugged: false},
  {batteryState: 'full', batteryLevel: 1, isUnplugged: false},
  {batteryState: 'unknown', batteryLevel: -1, isUnplugged: false},
])(
  'the state $batteryState gives isUnplugged $isUnplugged',
  async ({batteryState, batteryLevel, isUnplugged}) => {
    const battery = loadService('battery', 'ios', {
      RNDeviceInfo: {
        ...EVENT_EMITTER_METHODS,
        getPowerState: async () => ({batteryState, batteryLevel}),
      },
    });

    await expect(battery.getStatus()).resolves.toEqual({
      level: batteryLevel,
      isUnplugged,
    });
  },
);
