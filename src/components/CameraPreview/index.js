import {useIsFocused} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import sharedStyles from '../../assets/styles';
import {colors, radii} from '../../assets/styles/variables';
import {useDevices} from '../../context/DevicesContext';
import commonWording from '../../variables/wording/common';

/**
 * Mounts the camera while this screen is focused; children overlay the picture.
 * With `isVisible` false it stays mounted, so that readings continue.
 */
const CameraPreview = ({isVisible = true, style, children}) => {
  const {CameraView} = useDevices().poseSource;
  const isFocused = useIsFocused();

  return (
    <View
      accessible={isVisible}
      role="img"
      aria-label={commonWording.camera.preview}
      aria-hidden={!isVisible}
      style={isVisible ? [styles.visible, style] : styles.hidden}
    >
      {isFocused && (
        <CameraView isPreviewVisible={isVisible} style={sharedStyles.fill} />
      )}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  visible: {
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.text,
  },
  hidden: {
    position: 'absolute',
    width: 1,
    height: 1,
    opacity: 0,
    overflow: 'hidden',
  },
});

export default CameraPreview;
