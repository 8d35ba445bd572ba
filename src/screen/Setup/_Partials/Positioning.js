import {useState} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import sharedStyles from '../../../assets/styles';
import CameraPreview from '../../../components/CameraPreview';
import ActionButton from '../../../components/Common/ActionButton';
import Notice from '../../../components/Common/Notice';
import Page from '../../../components/Common/Page';
import usePoseReadings from '../../../hook/usePoseReadings';
import {isValidReading} from '../../../posture/reading';
import commonWording from '../../../variables/wording/common';
import setupWording from '../../../variables/wording/setup';
import LandmarkChecks from './LandmarkChecks';
import Silhouette from './Silhouette';

const Positioning = ({onContinue}) => {
  const [reading, setReading] = useState(null);
  const [side, setSide] = useState('left');
  const [errorCode, setErrorCode] = useState(null);

  const handleReading = (nextReading) => {
    setReading(nextReading);
    if (isValidReading(nextReading)) {
      setSide(nextReading.side);
    }
  };

  usePoseReadings({
    isEnabled: !errorCode,
    onReading: handleReading,
    onError: ({code}) => setErrorCode(code),
  });

  return (
    <Page
      title={setupWording.title}
      actions={
        <ActionButton title={setupWording.continue} onPress={onContinue} />
      }
    >
      <Text style={[sharedStyles.body, sharedStyles.centeredText]}>
        {setupWording.placement}
      </Text>
      <View style={styles.previewArea}>
        <CameraPreview style={styles.preview}>
          <Silhouette side={side} />
        </CameraPreview>
      </View>
      {errorCode ? (
        <Notice
          iconName="camera-off"
          message={commonWording.camera.poseError[errorCode]}
        >
          <ActionButton
            title={commonWording.retry}
            onPress={() => setErrorCode(null)}
          />
        </Notice>
      ) : (
        <LandmarkChecks reading={reading} />
      )}
      <Text style={[sharedStyles.caption, sharedStyles.centeredText]}>
        {setupWording.tip}
      </Text>
    </Page>
  );
};

const styles = StyleSheet.create({
  previewArea: {flexGrow: 1, minHeight: 220, alignItems: 'center'},
  preview: {
    position: 'absolute',
    height: '100%',
    maxWidth: '100%',
    aspectRatio: 3 / 4,
  },
});

export default Positioning;
