import {Text, View} from 'react-native';
import sharedStyles from '../../../assets/styles';
import BarChart from '../../../components/BarChart';
import useDateContext from '../../../hook/useDateContext';
import {computeDailyScores} from '../../../posture/dailyScores';
import {formatDate, getDateLabels} from '../../../utils/date';
import historyWording from '../../../variables/wording/history';

const LABELLED_DAY_INDEXES = [1, 5, 9, 13];

const DailyChart = ({sessions}) => {
  const {nowMs} = useDateContext();
  const days = computeDailyScores(sessions, nowMs);
  const ticks = LABELLED_DAY_INDEXES.map((index) => {
    const {day, month} = getDateLabels(days[index].date, nowMs);
    return {label: `${day} ${month}`, position: (index + 0.5) / days.length};
  });
  const scoredDays = days
    .filter(({score}) => score !== null)
    .map(({date, score}) => ({date: formatDate(date, nowMs), score}));

  return (
    <View style={sharedStyles.stack}>
      <Text role="heading" style={sharedStyles.subtitle}>
        {historyWording.chartTitle}
      </Text>
      <View
        accessible
        role="img"
        aria-label={historyWording.getChartOverview(scoredDays)}
      >
        <BarChart
          percents={days.map(({score}) => score)}
          ticks={ticks}
          height={120}
        />
      </View>
    </View>
  );
};

export default DailyChart;
