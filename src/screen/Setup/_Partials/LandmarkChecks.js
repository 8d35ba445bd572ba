import {StyleSheet, Text, View} from 'react-native';
import sharedStyles from '../../../assets/styles';
import {colors, spacing} from '../../../assets/styles/variables';
import AnnouncedText from '../../../components/Common/AnnouncedText';
import Icon from '../../../components/Common/Icon';
import {LANDMARK_NAMES} from '../../../posture/constants';
import {getInvalidReason, isLandmarkVisible} from '../../../posture/reading';
import commonWording from '../../../variables/wording/common';
import setupWording from '../../../variables/wording/setup';

const getHint = (reading) => {
  if (!reading) {
    return setupWording.searching;
  }
  const invalidReason = getInvalidReason(reading);
  return invalidReason
    ? commonWording.invalidReason[invalidReason]
    : setupWording.allVisible;
};

const LandmarkCheck = ({label, isVisible}) => (
  <View
    accessible
    role="img"
    aria-label={setupWording.getLandmarkStatus(label, isVisible)}
    style={styles.check}
  >
    <Icon
      name={isVisible ? 'check-circle' : 'circle'}
      color={isVisible ? colors.good : colors.mark}
    />
    <Text style={sharedStyles.subtitle}>{label}</Text>
  </View>
);

const LandmarkChecks = ({reading}) => (
  <View style={sharedStyles.stack}>
    <View style={styles.checks}>
      {LANDMARK_NAMES.map((name) => (
        <LandmarkCheck
          key={name}
          label={setupWording.landmark[name]}
          isVisible={
            reading !== null && isLandmarkVisible(reading.landmarks[name])
          }
        />
      ))}
    </View>
    <AnnouncedText
      style={[sharedStyles.title, sharedStyles.centeredText, styles.hint]}
    >
      {getHint(reading)}
    </AnnouncedText>
  </View>
);

const styles = StyleSheet.create({
  checks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
  },
  check: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  hint: {color: colors.brand},
});

export default LandmarkChecks;
