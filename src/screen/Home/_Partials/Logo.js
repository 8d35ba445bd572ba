import Svg, {Circle, Line} from 'react-native-svg';
import {colors} from '../../../assets/styles/variables';

// Ear, shoulder and hip on one vertical line.
const DOT_CENTERS_Y = [11, 42, 85];

const Logo = () => (
  <Svg width={24} height={96}>
    <Line
      x1={12}
      y1={11}
      x2={12}
      y2={85}
      stroke={colors.onBrand}
      strokeWidth={3}
    />
    {DOT_CENTERS_Y.map((y) => (
      <Circle key={y} cx={12} cy={y} r={10} fill={colors.onBrand} />
    ))}
  </Svg>
);

export default Logo;
