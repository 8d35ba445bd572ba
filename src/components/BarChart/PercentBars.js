import Svg, {Line, Rect} from 'react-native-svg';
import {colors} from '../../assets/styles/variables';

const MAX_BAR_WIDTH = 28;
const BAR_SHARE_OF_SLOT = 0.72;
// Distinguishes 0% from no data.
const MIN_BAR_HEIGHT = 3;

/** Bars on a fixed 0 to 100% axis. A null in `percents` leaves a gap. */
const PercentBars = ({percents, width, height, selectedIndex = null}) => {
  const slotWidth = width / percents.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, slotWidth * BAR_SHARE_OF_SLOT);

  return (
    <Svg width={width} height={height}>
      {selectedIndex !== null && (
        <Rect
          x={selectedIndex * slotWidth}
          width={slotWidth}
          height={height}
          fill={colors.brandPale}
          fillOpacity={0.6}
        />
      )}
      {[0.5, height / 2, height - 0.5].map((y) => (
        <Line
          key={y}
          x1={0}
          x2={width}
          y1={y}
          y2={y}
          stroke={colors.gridLine}
        />
      ))}
      {percents.map((percent, index) => {
        if (percent === null) {
          return null;
        }
        const barHeight = Math.max(MIN_BAR_HEIGHT, (height * percent) / 100);
        return (
          <Rect
            key={index}
            testID="percent-bar"
            x={(index + 0.5) * slotWidth - barWidth / 2}
            y={height - barHeight}
            width={barWidth}
            height={barHeight}
            rx={1.5}
            fill={index === selectedIndex ? colors.brandDark : colors.brand}
          />
        );
      })}
    </Svg>
  );
};

export default PercentBars;
