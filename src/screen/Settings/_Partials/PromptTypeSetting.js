import {StyleSheet, Text, View} from 'react-native';
import {useDispatch} from 'react-redux';
import sharedStyles from '../../../assets/styles';
import {colors, radii, spacing} from '../../../assets/styles/variables';
import ActionButton from '../../../components/Common/ActionButton';
import Touchable from '../../../components/Common/Touchable';
import useSetting from '../../../hook/useSetting';
import {PROMPT_TYPES} from '../../../posture/settings';
import {deliverPosturePrompt} from '../../../store/prompt/thunks';
import settingsWording from '../../../variables/wording/settings';
import SettingLabel from './SettingLabel';

const PromptTypeSetting = () => {
  const dispatch = useDispatch();
  const [promptType, setPromptType] = useSetting('promptType');

  return (
    <View style={sharedStyles.stack}>
      <SettingLabel name="promptType" />
      <View
        role="radiogroup"
        aria-label={settingsWording.label.promptType}
        style={styles.options}
      >
        {PROMPT_TYPES.map((type) => (
          <Touchable
            key={type}
            role="radio"
            aria-checked={type === promptType}
            style={[
              sharedStyles.centered,
              styles.option,
              type === promptType && styles.selected,
            ]}
            onPress={() => setPromptType(type)}
          >
            <Text
              style={[
                sharedStyles.body,
                type === promptType && sharedStyles.onBrand,
              ]}
            >
              {settingsWording.promptType[type]}
            </Text>
          </Touchable>
        ))}
      </View>
      <ActionButton
        title={settingsWording.tryPrompt}
        variant="secondary"
        onPress={() => dispatch(deliverPosturePrompt(['torso']))}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.button,
    backgroundColor: colors.divider,
  },
  option: {
    flexGrow: 1,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.button,
  },
  selected: {backgroundColor: colors.brand},
});

export default PromptTypeSetting;
