import {StyleSheet, Text, View} from 'react-native';
import sharedStyles from '../../../assets/styles';
import {
  MAX_GRAPHIC_FONT_SCALE,
  colors,
  spacing,
} from '../../../assets/styles/variables';
import CameraPreview from '../../../components/CameraPreview';
import AnnouncedText from '../../../components/Common/AnnouncedText';
import Icon from '../../../components/Common/Icon';
import ProgressRing from '../../../components/Common/ProgressRing';
import useCalibrationRun from '../../../hook/useCalibrationRun';
import {
  CALIBRATION_PHASE,
  PHASE_DURATION_MS,
} from '../../../posture/calibration';
import {SECOND_MS} from '../../../posture/constants';
import calibrationWording from '../../../variables/wording/calibration';
import commonWording from '../../../variables/wording/common';

const PHASE_ICONS = {waiting: 'user', finished: 'check'};

const getProgress = ({phase, phaseElapsedMs}) => {
  if (phase === CALIBRATION_PHASE.capturing) {
    return phaseElapsedMs / PHASE_DURATION_MS.capturing;
  }
  return phase === CALIBRATION_PHASE.finished ? 1 : 0;
};

const CalibrationProgress = ({onSuccess, onFailure}) => {
  const run = useCalibrationRun({onSuccess, onFailure});
  const {phase, phaseElapsedMs, invalidReason} = run;
  const progress = getProgress(run);

  return (
    <View style={styles.container}>
      <View style={sharedStyles.stack}>
        <Text
          role="heading"
          style={[sharedStyles.headline, sharedStyles.centeredText]}
        >
          {calibrationWording.instruction}
        </Text>
        <Text
          style={[
            sharedStyles.body,
            sharedStyles.muted,
            sharedStyles.centeredText,
          ]}
        >
          {calibrationWording.gaze}
        </Text>
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={calibrationWording.progress}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(progress * 100)}
        aria-valuetext={calibrationWording.phase[phase]}
      >
        <ProgressRing size={230} progress={progress}>
          {PHASE_ICONS[phase] ? (
            <Icon name={PHASE_ICONS[phase]} size={72} />
          ) : (
            <Text allowFontScaling={false} style={sharedStyles.display}>
              {Math.ceil(
                (PHASE_DURATION_MS[phase] - phaseElapsedMs) / SECOND_MS,
              )}
            </Text>
          )}
          <Text
            maxFontSizeMultiplier={MAX_GRAPHIC_FONT_SCALE}
            style={sharedStyles.title}
          >
            {calibrationWording.phase[phase]}
          </Text>
        </ProgressRing>
      </View>
      <View style={[sharedStyles.centered, sharedStyles.stack]}>
        <AnnouncedText
          style={[sharedStyles.title, sharedStyles.centeredText, styles.hint]}
        >
          {commonWording.invalidReason[invalidReason]}
        </AnnouncedText>
        <CameraPreview style={styles.preview} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {flexGrow: 1, justifyContent: 'space-evenly', gap: spacing.sm},
  hint: {minHeight: 26, color: colors.brand},
  preview: {width: 120, height: 160},
});

export default CalibrationProgress;
