import {useNavigation} from '@react-navigation/native';
import {Text, View} from 'react-native';
import sharedStyles from '../../../assets/styles';
import ActionButton from '../../../components/Common/ActionButton';
import Notice from '../../../components/Common/Notice';
import useDateContext from '../../../hook/useDateContext';
import {ROUTE} from '../../../variables/routes';
import commonWording from '../../../variables/wording/common';
import summaryWording from '../../../variables/wording/summary';
import SessionChart from './SessionChart';

const ChartSection = ({summary: {observation, chart}, onRetry}) => {
  const navigation = useNavigation();
  const {is24Hour} = useDateContext();
  const observationText =
    observation && summaryWording.getObservation(observation, is24Hour);

  if (observation?.kind === 'noView') {
    return (
      <Notice iconName="eye-off" message={observationText}>
        <ActionButton
          title={summaryWording.openSetup}
          variant="secondary"
          onPress={() => navigation.navigate(ROUTE.setup)}
        />
      </Notice>
    );
  }

  return (
    <View style={sharedStyles.stack}>
      <View>
        <Text role="heading" style={sharedStyles.subtitle}>
          {summaryWording.chart.title}
        </Text>
        {observation && (
          <Text style={[sharedStyles.body, sharedStyles.muted]}>
            {observationText}
          </Text>
        )}
      </View>
      {chart ? (
        <SessionChart chart={chart} />
      ) : (
        <Notice
          iconName="bar-chart-2"
          message={summaryWording.chart.unavailable}
        >
          <ActionButton
            title={commonWording.retry}
            variant="secondary"
            onPress={onRetry}
          />
        </Notice>
      )}
    </View>
  );
};

export default ChartSection;
