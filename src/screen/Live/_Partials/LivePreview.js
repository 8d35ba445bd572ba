import {StyleSheet, Text, View} from 'react-native';
import {useSelector} from 'react-redux';
import sharedStyles from '../../../assets/styles';
import {colors, radii, spacing} from '../../../assets/styles/variables';
import CameraPreview from '../../../components/CameraPreview';
import Icon from '../../../components/Common/Icon';
import Touchable from '../../../components/Common/Touchable';
import useSetting from '../../../hook/useSetting';
import {selectIsCameraRequired} from '../../../store/session/selectors';
import liveWording from '../../../variables/wording/live';

const LivePreview = () => {
  const [showPreview, setShowPreview] = useSetting('showPreview');
  const isCameraOn = useSelector(selectIsCameraRequired);
  const label = showPreview ? liveWording.hidePreview : liveWording.showPreview;

  return (
    <Touchable
      aria-label={label}
      style={styles.toggle}
      onPress={() => setShowPreview(!showPreview)}
    >
      <View style={[sharedStyles.centered, styles.frame]}>
        <Icon
          name={isCameraOn ? 'eye-off' : 'camera-off'}
          color={colors.mark}
        />
        <CameraPreview
          isVisible={showPreview && isCameraOn}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <Text
        style={[
          sharedStyles.caption,
          sharedStyles.link,
          sharedStyles.centeredText,
        ]}
      >
        {label}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  toggle: {flex: 1, alignItems: 'center', gap: spacing.xs},
  frame: {
    width: 84,
    height: 112,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
});

export default LivePreview;
