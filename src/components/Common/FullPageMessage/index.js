import {StyleSheet, Text, View} from 'react-native';
import sharedStyles from '../../../assets/styles';
import {colors, radii, spacing} from '../../../assets/styles/variables';
import Icon from '../Icon';

/** Fills a screen that has no content, and says why and what to do next. */
const FullPageMessage = ({iconName, title, message}) => (
  <View style={[sharedStyles.centered, styles.container]}>
    <View style={styles.badge}>
      <Icon name={iconName} size={44} />
    </View>
    <Text
      role="heading"
      style={[sharedStyles.title, sharedStyles.centeredText]}
    >
      {title}
    </Text>
    <Text
      style={[sharedStyles.body, sharedStyles.muted, sharedStyles.centeredText]}
    >
      {message}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  container: {flexGrow: 1, gap: spacing.sm},
  badge: {
    marginBottom: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
});

export default FullPageMessage;
