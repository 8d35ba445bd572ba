import {useNavigation} from '@react-navigation/native';
import {StyleSheet, Text, View} from 'react-native';
import {useSelector} from 'react-redux';
import sharedStyles from '../../../assets/styles';
import {colors} from '../../../assets/styles/variables';
import ActionButton from '../../../components/Common/ActionButton';
import SessionCard from '../../../components/SessionCard';
import {selectLastSession} from '../../../store/history/selectors';
import {selectHasReadError} from '../../../store/persistence/slice';
import {selectHasOpenSession} from '../../../store/session/selectors';
import {ROUTE} from '../../../variables/routes';
import homeWording from '../../../variables/wording/home';

const LastSession = () => {
  const navigation = useNavigation();
  const session = useSelector(selectLastSession);
  const hasOpenSession = useSelector(selectHasOpenSession);
  const hasReadError = useSelector(selectHasReadError);

  if (session) {
    return (
      <View style={sharedStyles.stack}>
        <Text
          role="heading"
          style={[sharedStyles.subtitle, sharedStyles.onBrand]}
        >
          {homeWording.lastSession}
        </Text>
        <SessionCard
          session={session}
          isOnBrand
          onPress={() =>
            navigation.navigate(ROUTE.summary, {sessionId: session.id})
          }
        />
      </View>
    );
  }
  if (hasOpenSession || hasReadError) {
    return null;
  }
  return (
    <View style={[sharedStyles.panel, styles.emptyCard]}>
      <Text role="heading" style={sharedStyles.subtitle}>
        {homeWording.noSessions}
      </Text>
      <Text style={sharedStyles.caption}>{homeWording.guideIntro}</Text>
      <ActionButton
        title={homeWording.guide}
        variant="secondary"
        onPress={() => navigation.navigate(ROUTE.setup)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  emptyCard: {backgroundColor: colors.background},
});

export default LastSession;
