import {Text} from 'react-native';
import sharedStyles from '../../assets/styles';
import {MAX_GRAPHIC_FONT_SCALE} from '../../assets/styles/variables';

/** The content of a score ring: a large percentage over a caption. */
const ScoreLabel = ({score, caption, color, captionColor = color}) => (
  <>
    <Text allowFontScaling={false} style={[sharedStyles.display, {color}]}>
      {score}
      <Text allowFontScaling={false} style={[sharedStyles.headline, {color}]}>
        %
      </Text>
    </Text>
    <Text
      maxFontSizeMultiplier={MAX_GRAPHIC_FONT_SCALE}
      style={[sharedStyles.caption, {color: captionColor}]}
    >
      {caption}
    </Text>
  </>
);

export default ScoreLabel;
