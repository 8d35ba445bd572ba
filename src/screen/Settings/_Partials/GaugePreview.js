import {StyleSheet, Text, View} from 'react-native';
import {useSelector} from 'react-redux';
import sharedStyles from '../../../assets/styles';
import {spacing} from '../../../assets/styles/variables';
import CameraPreview from '../../../components/CameraPreview';
import ActionButton from '../../../components/Common/ActionButton';
import Gauge from '../../../components/Gauge';
import {useDevices} from '../../../context/DevicesContext';
import useGaugePreview from '../../../hook/useGaugePreview';
import {getGaugeValue} from '../../../posture/assessment';
import {AREAS} from '../../../posture/constants';
import {getThresholdDeg} from '../../../posture/settings';
import {selectSettings} from '../../../store/settings/slice';
import commonWording from '../../../variables/wording/common';
import settingsWording from '../../../variables/wording/settings';

const GaugePreview = () => {
  const {camera} = useDevices();
  const settings = useSelector(selectSettings);
  const {status, assessment} = useGaugePreview();

  return (
    <View style={sharedStyles.stack}>
      <View style={styles.gauges}>
        {AREAS.map((area) => (
          <Gauge
            key={area}
            area={area}
            thresholdDeg={getThresholdDeg(area, settings)}
            isCompact
            {...getGaugeValue(assessment, area)}
          />
        ))}
      </View>
      <Text style={[sharedStyles.caption, sharedStyles.centeredText]}>
        {settingsWording.gaugeStatus[status]}
      </Text>
      {status === 'denied' && (
        <ActionButton
          title={commonWording.camera.openSettings}
          variant="secondary"
          onPress={() => camera.openSettings()}
        />
      )}
      {status === 'ready' && <CameraPreview isVisible={false} />}
    </View>
  );
};

const styles = StyleSheet.create({
  gauges: {
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    gap: spacing.md,
  },
});

export default GaugePreview;
