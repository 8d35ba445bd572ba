import {useState} from 'react';
import {ActivityIndicator, View} from 'react-native';
import {useDispatch, useStore} from 'react-redux';
import sharedStyles from '../../assets/styles';
import {colors} from '../../assets/styles/variables';
import ActionButton from '../../components/Common/ActionButton';
import ConfirmDialog from '../../components/Common/ConfirmDialog';
import Page from '../../components/Common/Page';
import StorageNotice from '../../components/StorageNotice';
import useSummary from '../../hook/useSummary';
import {selectSessions} from '../../store/history/selectors';
import {deleteSession} from '../../store/history/thunks';
import commonWording from '../../variables/wording/common';
import summaryWording from '../../variables/wording/summary';
import ChartSection from './_Partials/ChartSection';
import Headline from './_Partials/Headline';
import KeyFigures from './_Partials/KeyFigures';
import MethodDisclosure from './_Partials/MethodDisclosure';
import TimeBreakdown from './_Partials/TimeBreakdown';

const Summary = ({navigation, route}) => {
  const dispatch = useDispatch();
  const store = useStore();
  // Read once: the screen stays rendered while it closes after a deletion.
  const [session] = useState(() =>
    selectSessions(store.getState()).find(
      ({id}) => id === route.params.sessionId,
    ),
  );
  const {summary, reloadDetails} = useSummary(session);
  const [isConfirming, setIsConfirming] = useState(false);

  const handleDelete = async () => {
    await dispatch(deleteSession(session));
    navigation.goBack();
  };

  return (
    <Page
      title={summaryWording.title}
      actions={
        <ActionButton
          title={commonWording.done}
          onPress={() => navigation.popToTop()}
        />
      }
    >
      <StorageNotice shouldShowReadError={false} />
      {summary ? (
        <>
          <Headline summary={summary} />
          <ChartSection summary={summary} onRetry={reloadDetails} />
          <KeyFigures summary={summary} />
          <TimeBreakdown durations={summary.durations} />
          <MethodDisclosure />
          <View style={sharedStyles.buttonRow}>
            <ActionButton
              title={summaryWording.deleteSession}
              variant="quiet"
              onPress={() => setIsConfirming(true)}
            />
          </View>
        </>
      ) : (
        <ActivityIndicator
          color={colors.brand}
          accessibilityLabel={commonWording.loading}
          style={sharedStyles.fill}
        />
      )}
      {isConfirming && (
        <ConfirmDialog
          wording={commonWording.deleteSession}
          onConfirm={handleDelete}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Page>
  );
};

export default Summary;
