import {ActivityIndicator, Text, View} from 'react-native';
import sharedStyles from '../../assets/styles';
import {colors} from '../../assets/styles/variables';
import {useDevices} from '../../context/DevicesContext';
import useCameraAccess from '../../hook/useCameraAccess';
import commonWording from '../../variables/wording/common';
import ActionButton from '../Common/ActionButton';
import FullPageMessage from '../Common/FullPageMessage';
import Page from '../Common/Page';

const {camera: wording} = commonWording;

/** Mounts its children once the camera and the detector are ready. */
const CameraGate = ({title, children}) => {
  const {camera} = useDevices();
  const {status, retryCheck} = useCameraAccess({shouldRequestPermission: true});

  if (status === 'ready') {
    return children;
  }
  if (status === 'checking') {
    return (
      <Page title={title}>
        <View
          style={[sharedStyles.fill, sharedStyles.centered, sharedStyles.stack]}
        >
          <ActivityIndicator
            size="large"
            color={colors.brand}
            accessibilityLabel={commonWording.loading}
          />
          <Text style={[sharedStyles.body, sharedStyles.centeredText]}>
            {wording.starting}
          </Text>
        </View>
      </Page>
    );
  }
  const action =
    status === 'denied' ? (
      <ActionButton
        title={wording.openSettings}
        onPress={() => camera.openSettings()}
      />
    ) : (
      <ActionButton title={commonWording.retry} onPress={retryCheck} />
    );
  return (
    <Page title={title} actions={action}>
      <FullPageMessage
        iconName={status === 'detectorFailed' ? 'alert-circle' : 'camera-off'}
        {...wording[status]}
      />
    </Page>
  );
};

export default CameraGate;
