import {Switch} from '@rneui/themed';
import {View} from 'react-native';
import sharedStyles from '../../../assets/styles';
import {colors} from '../../../assets/styles/variables';
import useSetting from '../../../hook/useSetting';
import settingsWording from '../../../variables/wording/settings';
import SettingLabel from './SettingLabel';

const SwitchSetting = ({name}) => {
  const [value, setValue] = useSetting(name);

  return (
    <View style={sharedStyles.row}>
      <SettingLabel name={name} style={sharedStyles.fill} />
      <Switch
        accessibilityLabel={settingsWording.label[name]}
        value={value}
        thumbColor={value ? colors.brand : colors.mark}
        trackColor={{true: colors.brandPale, false: colors.divider}}
        onValueChange={setValue}
      />
    </View>
  );
};

export default SwitchSetting;
