import {getPowerState} from 'react-native-device-info';

export const battery = {
  getStatus: async () => {
    const {batteryLevel, batteryState} = await getPowerState();
    return {level: batteryLevel, isUnplugged: batteryState === 'unplugged'};
  },
};
