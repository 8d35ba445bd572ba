import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import sharedStyles from '../../../assets/styles';
import {
  MAX_GRAPHIC_FONT_SCALE,
  colors,
  radii,
  spacing,
} from '../../../assets/styles/variables';
import AnnouncedText from '../../../components/Common/AnnouncedText';
import Icon from '../../../components/Common/Icon';
import {selectLiveStatus} from '../../../store/session/liveSelectors';
import liveWording from '../../../variables/wording/live';

const STATUS_ICONS = {
  monitoring: 'eye',
  away: 'coffee',
  paused: 'pause',
  noPerson: 'user-x',
};

const StatusChip = () => {
  const status = useSelector(selectLiveStatus);

  return (
    <View style={[sharedStyles.row, styles.chip]}>
      <Icon
        name={STATUS_ICONS[status]}
        color={status === 'monitoring' ? colors.brand : colors.textMuted}
      />
      <AnnouncedText
        role="status"
        maxFontSizeMultiplier={MAX_GRAPHIC_FONT_SCALE}
        style={[sharedStyles.title, sharedStyles.shrink]}
      >
        {liveWording.status[status]}
      </AnnouncedText>
    </View>
  );
};

const styles = StyleSheet.create({
  chip: {
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
});

export default StatusChip;
