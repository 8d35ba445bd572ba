import Slider from '@react-native-community/slider';
import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH_SIZE, colors} from '../../../assets/styles/variables';
import Adjustable from '../../../components/Common/Adjustable';
import useSetting from '../../../hook/useSetting';
import {SETTING_RANGES} from '../../../posture/settings';
import settingsWording from '../../../variables/wording/settings';
import SettingLabel from './SettingLabel';

/** `formatValue(value, max)` returns the text shown beside the label. */
const SliderSetting = ({name, step = 1, formatValue}) => {
  const [value, setValue] = useSetting(name);
  const {min, max} = SETTING_RANGES[name];
  const valueText = formatValue(value, max);

  return (
    <View>
      <SettingLabel name={name} valueText={valueText} />
      <Adjustable
        label={settingsWording.label[name]}
        min={min}
        max={max}
        step={step}
        value={value}
        valueText={valueText}
        onChange={setValue}
      >
        <Slider
          minimumValue={min}
          maximumValue={max}
          step={step}
          value={value}
          tapToSeek
          minimumTrackTintColor={colors.brand}
          maximumTrackTintColor={colors.brandPale}
          thumbTintColor={colors.brand}
          style={styles.slider}
          onValueChange={(nextValue) => setValue(Math.round(nextValue))}
        />
      </Adjustable>
    </View>
  );
};

const styles = StyleSheet.create({
  slider: {height: MIN_TOUCH_SIZE},
});

export default SliderSetting;
