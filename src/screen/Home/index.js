import {
  ActivityIndicator,
  ScrollView,
  StyleSheet,
  Text,
  View,
} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import sharedStyles from '../../assets/styles';
import {
  MAX_GRAPHIC_FONT_SCALE,
  colors,
  spacing,
} from '../../assets/styles/variables';
import IconButton from '../../components/Common/IconButton';
import StorageNotice from '../../components/StorageNotice';
import {selectIsHistoryLoaded} from '../../store/history/selectors';
import {selectIsRestored} from '../../store/lifecycle/slice';
import {selectHasReadError} from '../../store/persistence/slice';
import {ROUTE} from '../../variables/routes';
import commonWording from '../../variables/wording/common';
import historyWording from '../../variables/wording/history';
import settingsWording from '../../variables/wording/settings';
import LastSession from './_Partials/LastSession';
import SessionControls from './_Partials/SessionControls';
import StatusRing from './_Partials/StatusRing';

const Home = ({navigation}) => {
  const isRestored = useSelector(selectIsRestored);
  const isHistoryLoaded = useSelector(selectIsHistoryLoaded);
  const hasReadError = useSelector(selectHasReadError);

  if (!isHistoryLoaded || !(isRestored || hasReadError)) {
    return (
      <View style={[styles.screen, sharedStyles.centered]}>
        <ActivityIndicator
          size="large"
          color={colors.onBrand}
          accessibilityLabel={commonWording.loading}
        />
      </View>
    );
  }

  return (
    <SafeAreaView style={styles.screen}>
      <View style={styles.header}>
        <Text
          role="heading"
          maxFontSizeMultiplier={MAX_GRAPHIC_FONT_SCALE}
          style={[
            sharedStyles.headline,
            sharedStyles.onBrand,
            sharedStyles.fill,
          ]}
        >
          {commonWording.appName}
        </Text>
        <IconButton
          iconName="bar-chart-2"
          label={historyWording.title}
          color={colors.onBrand}
          onPress={() => navigation.navigate(ROUTE.history)}
        />
        <IconButton
          iconName="settings"
          label={settingsWording.title}
          color={colors.onBrand}
          onPress={() => navigation.navigate(ROUTE.settings)}
        />
      </View>
      <ScrollView contentContainerStyle={sharedStyles.page}>
        <StorageNotice />
        <View style={[sharedStyles.centered, styles.ring]}>
          <StatusRing />
        </View>
        <SessionControls />
        <LastSession />
      </ScrollView>
    </SafeAreaView>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.brand},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
  },
  ring: {flexGrow: 1},
});

export default Home;
