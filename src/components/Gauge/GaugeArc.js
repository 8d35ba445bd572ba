import {StyleSheet, View} from 'react-native';
import Svg, {Line, Path} from 'react-native-svg';
import {colors, spacing} from '../../assets/styles/variables';

const RADIUS = 68;
const ARC_LENGTH = Math.PI * RADIUS;
const ARC = {
  d: `M 12 84 A ${RADIUS} ${RADIUS} 0 0 1 148 84`,
  fill: 'none',
  strokeWidth: 20,
  strokeLinecap: 'round',
};

/** A half ring with a tick at its middle. Without `color` it is inactive. */
const GaugeArc = ({progress, color, children}) => (
  <View style={styles.arc}>
    <Svg viewBox="0 0 160 96" width="100%" height="100%">
      <Path
        {...ARC}
        stroke={color ?? colors.divider}
        strokeOpacity={color ? 0.3 : 1}
      />
      {color && (
        <Path
          {...ARC}
          stroke={color}
          strokeDasharray={[Math.max(1, progress * ARC_LENGTH), ARC_LENGTH]}
        />
      )}
      <Line
        x1={80}
        y1={2}
        x2={80}
        y2={30}
        stroke={colors.text}
        strokeWidth={3}
        strokeLinecap="round"
      />
    </Svg>
    <View style={[StyleSheet.absoluteFill, styles.content]}>{children}</View>
  </View>
);

const styles = StyleSheet.create({
  arc: {width: '100%', aspectRatio: 160 / 96, marginVertical: spacing.xs},
  content: {alignItems: 'center', justifyContent: 'flex-end'},
});

export default GaugeArc;
