import {ScrollView, StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import sharedStyles from '../../../assets/styles';
import {colors, spacing} from '../../../assets/styles/variables';
import ScreenHeader from '../ScreenHeader';

/**
 * An inner screen: a header, the content, and `actions` pinned at the bottom.
 * The content is focusable, so that a hardware keyboard can scroll it.
 */
const Page = ({title, actions, isScrollable = true, children}) => (
  <SafeAreaView style={styles.page}>
    <ScreenHeader title={title} />
    {isScrollable ? (
      <ScrollView contentContainerStyle={sharedStyles.page} tabIndex={0}>
        {children}
      </ScrollView>
    ) : (
      children
    )}
    {actions && (
      <View style={[sharedStyles.buttonRow, styles.actions]}>{actions}</View>
    )}
  </SafeAreaView>
);

const styles = StyleSheet.create({
  page: {flex: 1, backgroundColor: colors.background},
  actions: {
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
});

export default Page;
