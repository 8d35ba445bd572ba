import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import sharedStyles from '../../../assets/styles';
import {colors} from '../../../assets/styles/variables';

const STROKE_WIDTH = 14;

/** A ring filled clockwise to `progress` (0 to 1), around its children. */
const ProgressRing = ({
  size,
  progress,
  color = colors.brand,
  trackColor = colors.divider,
  children,
}) => {
  const center = size / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = {
    cx: center,
    cy: center,
    r: radius,
    fill: 'none',
    strokeWidth: STROKE_WIDTH,
  };

  return (
    <View style={styles.ring}>
      <Svg width={size} height={size}>
        <Circle {...circle} stroke={trackColor} />
        {progress > 0 && (
          <Circle
            {...circle}
            stroke={color}
            strokeLinecap="round"
            strokeDasharray={[progress * circumference, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      <View
        style={[StyleSheet.absoluteFill, sharedStyles.centered, styles.content]}
      >
        {children}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  ring: {alignSelf: 'center'},
  content: {padding: STROKE_WIDTH},
});

export default ProgressRing;
