import {StyleSheet, Text} from 'react-native';
import {useSelector} from 'react-redux';
import sharedStyles from '../../../assets/styles';
import {colors, fontSizes} from '../../../assets/styles/variables';
import {selectElapsedSec} from '../../../store/session/liveSelectors';
import {formatSpokenDuration, formatTimer} from '../../../utils/duration';
import liveWording from '../../../variables/wording/live';

const SessionTimer = ({isBelowPrompt}) => {
  const elapsedSec = useSelector(selectElapsedSec);

  return (
    <Text
      role="timer"
      aria-label={liveWording.getSpokenTimer(formatSpokenDuration(elapsedSec))}
      allowFontScaling={false}
      style={[
        sharedStyles.display,
        isBelowPrompt ? styles.small : styles.large,
      ]}
    >
      {formatTimer(elapsedSec)}
    </Text>
  );
};

const styles = StyleSheet.create({
  // The largest size at which "10:00:00" fits a 320-point screen.
  large: {fontSize: 56},
  small: {color: colors.onBrand, fontSize: fontSizes.headline},
});

export default SessionTimer;
