import {Text, View} from 'react-native';
import {useSelector} from 'react-redux';
import sharedStyles from '../../../assets/styles';
import {MAX_GRAPHIC_FONT_SCALE} from '../../../assets/styles/variables';
import {selectRunningScore} from '../../../store/session/liveSelectors';
import {formatPercent} from '../../../utils/text';
import commonWording from '../../../variables/wording/common';
import liveWording from '../../../variables/wording/live';

const RunningScore = () => {
  const score = useSelector(selectRunningScore);

  return (
    <View accessible style={[sharedStyles.fill, sharedStyles.centered]}>
      <Text
        maxFontSizeMultiplier={MAX_GRAPHIC_FONT_SCALE}
        style={sharedStyles.displaySmall}
      >
        {score === null ? commonWording.noValue : formatPercent(score)}
      </Text>
      <Text
        style={[
          sharedStyles.body,
          sharedStyles.muted,
          sharedStyles.centeredText,
        ]}
      >
        {score === null ? commonWording.tooShortToScore : liveWording.score}
      </Text>
    </View>
  );
};

export default RunningScore;
