import {StyleSheet, View} from 'react-native';
import sharedStyles from '../../../assets/styles';
import {colors, radii, spacing} from '../../../assets/styles/variables';
import AnnouncedText from '../AnnouncedText';
import Icon from '../Icon';

/** An inline message. Children are its ActionButtons. */
const Notice = ({iconName = 'alert-circle', message, children}) => (
  <View style={styles.notice}>
    <View style={sharedStyles.row}>
      <Icon name={iconName} color={colors.brandDark} />
      <AnnouncedText
        role="alert"
        style={[sharedStyles.body, sharedStyles.fill]}
      >
        {message}
      </AnnouncedText>
    </View>
    {children && <View style={sharedStyles.buttonRow}>{children}</View>}
  </View>
);

const styles = StyleSheet.create({
  notice: {
    padding: spacing.sm,
    gap: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.divider,
  },
});

export default Notice;
