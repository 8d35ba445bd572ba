import {useState} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import sharedStyles from '../../../assets/styles';
import {spacing} from '../../../assets/styles/variables';
import useDateContext from '../../../hook/useDateContext';
import {formatClockTick} from '../../../utils/date';
import summaryWording from '../../../variables/wording/summary';
import MinuteStrip from './MinuteStrip';
import PeriodChart from './PeriodChart';
import partStyles from './partStyles';

const {chart: wording} = summaryWording;

const SessionChart = ({chart}) => {
  const {is24Hour} = useDateContext();
  const [selectedIndex, setSelectedIndex] = useState(null);
  const selectedBar = chart.bars[selectedIndex];
  const absenceKinds = ['away', 'paused'].filter((kind) =>
    chart.absences.some((absence) => absence.kind === kind),
  );
  const ticks = chart.ticks.map(({timeMs, position}) => ({
    label: formatClockTick(timeMs, chart.tickStepMs, is24Hour),
    position,
  }));

  return (
    <View style={styles.container}>
      <PeriodChart
        label={wording.getOverview(chart)}
        periods={chart.bars}
        ticks={ticks}
        height={120}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      >
        {chart.absences.length > 0 && (
          <View style={styles.absenceTrack}>
            {chart.absences.map(({kind, from, to}) => (
              <View
                key={from}
                style={[
                  partStyles[kind],
                  styles.absence,
                  {left: `${from * 100}%`, width: `${(to - from) * 100}%`},
                ]}
              />
            ))}
          </View>
        )}
      </PeriodChart>
      <View style={sharedStyles.splitRow}>
        <Text style={[sharedStyles.caption, styles.barSize]}>
          {wording.getBarSize(chart.barMinutes)}
        </Text>
        {absenceKinds.map((kind) => (
          <View key={kind} style={styles.legendItem}>
            <View style={[partStyles.swatch, partStyles[kind]]} />
            <Text style={sharedStyles.caption}>
              {summaryWording.part[kind]}
            </Text>
          </View>
        ))}
      </View>
      {selectedBar ? (
        <View style={[sharedStyles.panel, styles.selection]}>
          <Text style={sharedStyles.body}>
            {wording.getPeriod(selectedBar, is24Hour)}
          </Text>
          {chart.barMinutes > 1 && (
            <MinuteStrip minutes={selectedBar.minutes} />
          )}
        </View>
      ) : (
        <Text style={sharedStyles.caption}>{wording.hint}</Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {gap: spacing.xs},
  absenceTrack: {height: 6, marginTop: 3},
  absence: {position: 'absolute', height: '100%', borderRadius: 2},
  barSize: {flexGrow: 1},
  legendItem: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  selection: {marginTop: spacing.xs, padding: spacing.sm},
});

export default SessionChart;
