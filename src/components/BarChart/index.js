import {useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import sharedStyles from '../../assets/styles';
import {spacing} from '../../assets/styles/variables';
import {formatPercent} from '../../utils/text';
import AxisLabel from './AxisLabel';
import PercentBars from './PercentBars';

const AXIS_PERCENTS = [100, 50, 0];
const TICK_LABEL_WIDTH = 60;

/**
 * A percentage bar chart. `ticks` are {label, position}, with the position as a
 * fraction of the plot's width. With `onSelect`, touching or dragging anywhere
 * in the plot reports the bar's index. Children are drawn under the axis.
 */
const BarChart = ({
  percents,
  ticks,
  height,
  selectedIndex,
  onSelect,
  children,
}) => {
  const [width, setWidth] = useState(0);
  const plotPageX = useRef(0);

  // During a move, Android reports locationX relative to whichever view is
  // under the finger, so only the first touch can locate the plot.
  const handleMove = ({nativeEvent: {pageX}}) => {
    const index = Math.floor(
      ((pageX - plotPageX.current) / width) * percents.length,
    );
    onSelect(Math.min(percents.length - 1, Math.max(0, index)));
  };

  const handleGrant = (event) => {
    plotPageX.current = event.nativeEvent.pageX - event.nativeEvent.locationX;
    handleMove(event);
  };

  return (
    <View style={styles.chart}>
      <View style={styles.percentAxis}>
        {AXIS_PERCENTS.map((percent) => (
          <AxisLabel
            key={percent}
            style={[styles.percentLabel, {top: height * (1 - percent / 100)}]}
          >
            {formatPercent(percent)}
          </AxisLabel>
        ))}
      </View>
      <View
        testID="chart-plot"
        style={[sharedStyles.fill, styles.plot]}
        onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => Boolean(onSelect)}
        onResponderGrant={handleGrant}
        onResponderMove={handleMove}
      >
        <PercentBars
          percents={percents}
          width={width}
          height={height}
          selectedIndex={selectedIndex}
        />
        {children}
        <View style={styles.tickAxis}>
          {ticks.map(({label, position}) => (
            <AxisLabel
              key={position}
              style={[styles.tickLabel, {left: position * width}]}
            >
              {label}
            </AxisLabel>
          ))}
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  chart: {
    flexDirection: 'row',
    paddingTop: spacing.sm,
    paddingRight: spacing.sm,
  },
  percentAxis: {width: 42},
  percentLabel: {right: spacing.xs, marginTop: -8},
  plot: {pointerEvents: 'box-only'},
  tickAxis: {height: 24},
  tickLabel: {
    top: 7,
    width: TICK_LABEL_WIDTH,
    marginLeft: -TICK_LABEL_WIDTH / 2,
    textAlign: 'center',
  },
});

export default BarChart;
