import {Text, View} from 'react-native';
import sharedStyles from '../../../assets/styles';
import settingsWording from '../../../variables/wording/settings';

const SettingLabel = ({name, valueText, style}) => (
  <View style={style}>
    <View style={sharedStyles.splitRow}>
      <Text style={[sharedStyles.body, sharedStyles.strong]}>
        {settingsWording.label[name]}
      </Text>
      {valueText && (
        <Text style={[sharedStyles.body, sharedStyles.link]}>{valueText}</Text>
      )}
    </View>
    {settingsWording.description[name] && (
      <Text style={sharedStyles.caption}>
        {settingsWording.description[name]}
      </Text>
    )}
  </View>
);

export default SettingLabel;
