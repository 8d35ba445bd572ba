import sharedStyles from '../../../assets/styles';
import {MAX_GRAPHIC_FONT_SCALE} from '../../../assets/styles/variables';
import AnnouncedText from '../../../components/Common/AnnouncedText';

/** A prompt's phrase in large white type, for a coloured background. */
const PromptPhrase = ({phrase}) => (
  <AnnouncedText
    role="alert"
    maxFontSizeMultiplier={MAX_GRAPHIC_FONT_SCALE}
    style={[
      sharedStyles.displaySmall,
      sharedStyles.onBrand,
      sharedStyles.centeredText,
    ]}
  >
    {phrase}
  </AnnouncedText>
);

export default PromptPhrase;
