import {useCallback, useState} from 'react';
import {FlatList, StyleSheet, Text, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import sharedStyles from '../../assets/styles';
import {spacing} from '../../assets/styles/variables';
import ConfirmDialog from '../../components/Common/ConfirmDialog';
import FullPageMessage from '../../components/Common/FullPageMessage';
import Page from '../../components/Common/Page';
import StorageNotice from '../../components/StorageNotice';
import {selectSessions} from '../../store/history/selectors';
import {deleteSession, loadNextHistoryPage} from '../../store/history/thunks';
import {selectHasReadError} from '../../store/persistence/slice';
import {ROUTE} from '../../variables/routes';
import commonWording from '../../variables/wording/common';
import historyWording from '../../variables/wording/history';
import DailyChart from './_Partials/DailyChart';
import SessionRow from './_Partials/SessionRow';

const History = ({navigation}) => {
  const dispatch = useDispatch();
  const sessions = useSelector(selectSessions);
  const hasReadError = useSelector(selectHasReadError);
  const [sessionToDelete, setSessionToDelete] = useState(null);

  const handleOpen = useCallback(
    (session) => navigation.navigate(ROUTE.summary, {sessionId: session.id}),
    [navigation],
  );

  const header = (
    <View style={styles.header}>
      <StorageNotice />
      {sessions.length > 0 && (
        <>
          <DailyChart sessions={sessions} />
          <Text role="heading" style={sharedStyles.subtitle}>
            {historyWording.sessions}
          </Text>
        </>
      )}
    </View>
  );

  const emptyState = hasReadError ? null : (
    <FullPageMessage
      iconName="bar-chart-2"
      title={historyWording.empty}
      message={historyWording.emptyMessage}
    />
  );

  return (
    <Page title={historyWording.title} isScrollable={false}>
      <FlatList
        testID="session-list"
        data={sessions}
        renderItem={({item}) => (
          <SessionRow
            session={item}
            isConfirmingDelete={item.id === sessionToDelete?.id}
            onOpen={handleOpen}
            onDelete={setSessionToDelete}
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        contentContainerStyle={[sharedStyles.page, styles.list]}
        onEndReached={() => dispatch(loadNextHistoryPage())}
      />
      {sessionToDelete && (
        <ConfirmDialog
          wording={commonWording.deleteSession}
          onConfirm={() => dispatch(deleteSession(sessionToDelete))}
          onClose={() => setSessionToDelete(null)}
        />
      )}
    </Page>
  );
};

const styles = StyleSheet.create({
  header: {gap: spacing.md},
  // FlatList measures its rows, so they carry their own spacing.
  list: {gap: 0},
});

export default History;
