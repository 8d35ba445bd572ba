import {memo, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {Swipeable} from 'react-native-gesture-handler';
import sharedStyles from '../../../assets/styles';
import {colors, radii, spacing} from '../../../assets/styles/variables';
import Icon from '../../../components/Common/Icon';
import SessionCard from '../../../components/SessionCard';
import commonWording from '../../../variables/wording/common';

const ACCESSIBILITY_ACTIONS = [{name: 'delete', label: commonWording.delete}];

const renderDeleteIndicator = () => (
  <View style={[sharedStyles.centered, styles.deleteIndicator]}>
    <Icon name="trash-2" color={colors.onBrand} />
  </View>
);

/** A swipe to the left, or the screen reader action, calls onDelete(session). */
const SessionRow = ({session, onOpen, onDelete}) => {
  const swipeable = useRef(null);
  const isSwiping = useRef(false);

  const handleSwipe = () => {
    swipeable.current.close();
    onDelete(session);
  };

  // The release that ends a swipe is not a tap.
  const handlePress = () => {
    if (!isSwiping.current) {
      onOpen(session);
    }
  };

  return (
    <Swipeable
      ref={swipeable}
      containerStyle={styles.row}
      childrenContainerStyle={styles.card}
      overshootRight={false}
      renderRightActions={renderDeleteIndicator}
      onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
      onSwipeableOpen={handleSwipe}
      onSwipeableClose={() => (isSwiping.current = false)}
    >
      <SessionCard
        session={session}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => onDelete(session)}
        onPress={handlePress}
      />
    </Swipeable>
  );
};

const styles = StyleSheet.create({
  row: {marginTop: spacing.sm},
  card: {backgroundColor: colors.background},
  deleteIndicator: {
    width: 88,
    marginLeft: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.bad,
  },
});

export default memo(SessionRow);
