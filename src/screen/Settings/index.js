import {useState} from 'react';
import {ScrollView, StyleSheet, Text, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import sharedStyles from '../../assets/styles';
import {spacing} from '../../assets/styles/variables';
import CalibrationDate from '../../components/CalibrationDate';
import ActionButton from '../../components/Common/ActionButton';
import ConfirmDialog from '../../components/Common/ConfirmDialog';
import Page from '../../components/Common/Page';
import StorageNotice from '../../components/StorageNotice';
import {selectCalibration} from '../../store/calibration/slice';
import {selectIsRestored} from '../../store/lifecycle/slice';
import {deleteAllData} from '../../store/persistence/thunks';
import {selectSettings} from '../../store/settings/slice';
import {ROUTE} from '../../variables/routes';
import commonWording from '../../variables/wording/common';
import settingsWording from '../../variables/wording/settings';
import GaugePreview from './_Partials/GaugePreview';
import PromptTypeSetting from './_Partials/PromptTypeSetting';
import Section from './_Partials/Section';
import SliderSetting from './_Partials/SliderSetting';
import SwitchSetting from './_Partials/SwitchSetting';

const {section, getLevel, getMinutes, getSeconds} = settingsWording;

const Settings = ({navigation}) => {
  const dispatch = useDispatch();
  const {standUpEnabled} = useSelector(selectSettings);
  const calibration = useSelector(selectCalibration);
  // Changes cannot be saved while a stored row is unreadable.
  const isRestored = useSelector(selectIsRestored);
  const [isConfirming, setIsConfirming] = useState(false);

  const handleCalibrate = () =>
    navigation.navigate(calibration ? ROUTE.calibration : ROUTE.setup, {
      returnTo: ROUTE.settings,
    });

  const handleDeleteAll = async () => {
    await dispatch(deleteAllData());
    navigation.popToTop();
  };

  return (
    <Page title={settingsWording.title} isScrollable={false}>
      <ScrollView>
        <View style={styles.notice}>
          <StorageNotice />
        </View>
        {isRestored && (
          <>
            <Section title={section.sensitivity}>
              <GaugePreview />
              <SliderSetting name="neckSensitivity" formatValue={getLevel} />
              <SliderSetting name="torsoSensitivity" formatValue={getLevel} />
            </Section>
            <Section title={section.prompts}>
              <SliderSetting name="graceSeconds" formatValue={getSeconds} />
              <PromptTypeSetting />
              <SliderSetting
                name="repeatSeconds"
                step={5}
                formatValue={getSeconds}
              />
            </Section>
            <Section title={section.breaks}>
              <SwitchSetting name="standUpEnabled" />
              {standUpEnabled && (
                <SliderSetting
                  name="standUpMinutes"
                  step={5}
                  formatValue={getMinutes}
                />
              )}
              <SwitchSetting name="autoPause" />
            </Section>
            <Section title={section.calibration}>
              <CalibrationDate style={sharedStyles.body} />
              <ActionButton
                title={
                  calibration
                    ? commonWording.recalibrate
                    : settingsWording.calibrate
                }
                variant="secondary"
                onPress={handleCalibrate}
              />
            </Section>
          </>
        )}
        <Section title={section.privacy}>
          <Text style={sharedStyles.body}>{settingsWording.privacy}</Text>
          <Text style={sharedStyles.caption}>
            {settingsWording.modelCredit}
          </Text>
          <ActionButton
            title={settingsWording.deleteAll}
            variant="destructive"
            onPress={() => setIsConfirming(true)}
          />
        </Section>
      </ScrollView>
      {isConfirming && (
        <ConfirmDialog
          wording={settingsWording.deleteAllDialog}
          onConfirm={handleDeleteAll}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Page>
  );
};

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
    gap: spacing.sm,
  },
});

export default Settings;
