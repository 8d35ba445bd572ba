import {StyleSheet} from 'react-native';
import {colors} from '../../../assets/styles/variables';

const createMark = (backgroundColor, borderColor) => ({
  backgroundColor,
  borderColor,
  borderWidth: 1,
});

/** The mark of each kind of time. Every outline has a 3:1 contrast on white. */
const partStyles = StyleSheet.create({
  good: createMark(colors.brand, colors.brand),
  tracked: createMark(colors.brandPale, colors.brand),
  away: createMark(colors.mark, colors.mark),
  paused: createMark(colors.brandDark, colors.brandDark),
  notMeasured: createMark(colors.background, colors.mark),
  swatch: {width: 12, height: 12, borderRadius: 3},
});

export default partStyles;
