import {memo} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import sharedStyles from '../../assets/styles';
import {colors} from '../../assets/styles/variables';
import commonWording from '../../variables/wording/common';
import GaugeArc from './GaugeArc';

const {gauge: wording} = commonWording;
// Two gauges share a 320-point row, and a status word must not break.
const MAX_FONT_SCALE = 1.5;

const GaugeText = ({style, children}) => (
  <Text
    maxFontSizeMultiplier={MAX_FONT_SCALE}
    style={[style, sharedStyles.centeredText]}
  >
    {children}
  </Text>
);

/**
 * One area's deviation, in whole degrees, against its threshold at the top of
 * the arc. `status` is an AREA_STATUS value, or null without a reading.
 */
const Gauge = ({area, status, deviationDeg, thresholdDeg, isCompact}) => {
  const areaName = commonWording.area[area];
  const statusWord = status ? wording.status[status] : wording.noReading;
  const labelStyle = isCompact ? sharedStyles.subtitle : sharedStyles.headline;
  const maxDeg = thresholdDeg * 2;
  const arcDeg = status ? Math.min(deviationDeg, maxDeg) : 0;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={wording.getLabel(areaName)}
      aria-valuemin={0}
      aria-valuemax={maxDeg}
      aria-valuenow={arcDeg}
      aria-valuetext={
        status
          ? wording.getSpokenValue(statusWord, deviationDeg, thresholdDeg)
          : statusWord
      }
      style={[styles.gauge, isCompact && styles.compact]}
    >
      <GaugeText style={labelStyle}>{areaName}</GaugeText>
      <GaugeArc progress={arcDeg / maxDeg} color={colors[status]}>
        <Text
          allowFontScaling={false}
          style={isCompact ? sharedStyles.headline : sharedStyles.displaySmall}
        >
          {status ? `${deviationDeg}°` : commonWording.noValue}
        </Text>
      </GaugeArc>
      <GaugeText style={[labelStyle, !status && styles.inactive]}>
        {statusWord}
      </GaugeText>
      <GaugeText style={sharedStyles.caption}>
        {wording.getLimit(thresholdDeg)}
      </GaugeText>
    </View>
  );
};

const styles = StyleSheet.create({
  gauge: {flex: 1, alignItems: 'center'},
  compact: {maxWidth: 130},
  inactive: {color: colors.textMuted, fontWeight: '400'},
});

export default memo(Gauge);
