import {memo} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Circle, G, Line, Path} from 'react-native-svg';
import {colors} from '../../../assets/styles/variables';

// A seated figure in profile, facing +x, in a 300 by 400 view box.
const OUTLINE = `
  M 122 44 C 142 44 154 57 154 74 L 160 88 L 154 91 L 153 104
  C 152 111 144 112 136 111 L 135 124 C 148 138 156 160 155 184
  C 154 210 151 232 153 250 L 226 254 C 244 255 252 266 251 282
  L 245 366 L 272 376 C 278 379 277 386 271 386 L 218 386
  L 213 304 L 122 308 C 98 308 88 294 90 272 C 92 250 98 234 96 214
  C 90 186 88 150 106 126 L 106 106 C 96 98 91 88 91 75
  C 91 57 103 44 122 44 Z`;
const LANDMARK_X = 121;
const LANDMARKS_Y = [82, 150, 274];

/** The preview is mirrored, so a user whose right side is seen faces left in it. */
const Silhouette = ({side}) => (
  <Svg
    viewBox="0 0 300 400"
    width="100%"
    height="100%"
    style={StyleSheet.absoluteFill}
  >
    <G
      transform={
        side === 'right' ? 'matrix(-1 0 0 1 300 0)' : 'matrix(1 0 0 1 0 0)'
      }
    >
      <Path
        d={OUTLINE}
        fill={colors.brand}
        fillOpacity={0.25}
        stroke={colors.onBrand}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      <Line
        x1={LANDMARK_X}
        x2={LANDMARK_X}
        y1={LANDMARKS_Y[0]}
        y2={LANDMARKS_Y[2]}
        stroke={colors.onBrand}
        strokeWidth={2}
        strokeDasharray={[4, 5]}
      />
      {LANDMARKS_Y.map((y) => (
        <Circle key={y} cx={LANDMARK_X} cy={y} r={7} fill={colors.onBrand} />
      ))}
    </G>
  </Svg>
);

export default memo(Silhouette);
