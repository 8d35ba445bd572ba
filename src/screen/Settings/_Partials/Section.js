import {StyleSheet, Text, View} from 'react-native';
import sharedStyles from '../../../assets/styles';
import {colors, spacing} from '../../../assets/styles/variables';

const Section = ({title, children}) => (
  <View>
    <Text role="heading" style={[sharedStyles.caption, styles.title]}>
      {title}
    </Text>
    <View style={styles.content}>{children}</View>
  </View>
);

const styles = StyleSheet.create({
  title: {
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.surface,
    fontWeight: '700',
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  content: {padding: spacing.md, gap: spacing.md},
});

export default Section;
