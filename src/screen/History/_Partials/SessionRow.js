import {memo, useEffect, useRef} from 'react';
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

/**
 * A swipe to the left, or the screen reader action, calls onDelete(session).
 * The row stays swiped open for as long as `isConfirmingDelete` is true.
 */
const SessionRow = ({session, isConfirmingDelete, onOpen, onDelete}) => {
  const swipeable = useRef(null);

  useEffect(() => {
    if (isConfirmingDelete) {
      const {close} = swipeable.current;
      return () => close();
    }
  }, [isConfirmingDelete]);

  return (
    <Swipeable
      ref={swipeable}
      containerStyle={styles.row}
      childrenContainerStyle={styles.card}
      overshootRight={false}
      renderRightActions={renderDeleteIndicator}
      onSwipeableWillOpen={() => onDelete(session)}
    >
      <SessionCard
        session={session}
        disabled={isConfirmingDelete}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => onDelete(session)}
        onPress={() => onOpen(session)}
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
