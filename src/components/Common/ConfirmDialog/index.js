import {useState} from 'react';
import {Modal, ScrollView, StyleSheet, Text, View} from 'react-native';
import sharedStyles from '../../../assets/styles';
import {colors, radii, spacing} from '../../../assets/styles/variables';
import commonWording from '../../../variables/wording/common';
import ActionButton from '../ActionButton';
import Notice from '../Notice';

// Makes the two buttons equal, unless a title needs more room.
const BUTTON_MIN_WIDTH = '47%';

/**
 * Asks before a destructive action. `wording` is {title, message, failure}. The
 * dialog closes when `onConfirm` resolves, and shows the failure if it rejects.
 */
const ConfirmDialog = ({
  wording,
  confirmTitle = commonWording.delete,
  onConfirm,
  onClose,
}) => {
  const [status, setStatus] = useState('idle');

  const handleConfirm = async () => {
    setStatus('pending');
    try {
      await onConfirm();
      onClose();
    } catch {
      setStatus('failed');
    }
  };

  const handleBackButton = () => {
    if (status !== 'pending') {
      onClose();
    }
  };

  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={wording.title}
      onRequestClose={handleBackButton}
    >
      <View style={[sharedStyles.centered, styles.scrim]}>
        <View style={styles.dialog}>
          <ScrollView contentContainerStyle={sharedStyles.stack} tabIndex={0}>
            <Text
              role="heading"
              style={[sharedStyles.subtitle, sharedStyles.centeredText]}
            >
              {wording.title}
            </Text>
            {status === 'failed' ? (
              <Notice message={wording.failure} />
            ) : (
              <Text style={[sharedStyles.body, sharedStyles.centeredText]}>
                {wording.message}
              </Text>
            )}
          </ScrollView>
          <View style={sharedStyles.buttonRow}>
            <ActionButton
              title={commonWording.cancel}
              variant="secondary"
              minWidth={BUTTON_MIN_WIDTH}
              isDisabled={status === 'pending'}
              onPress={onClose}
            />
            <ActionButton
              title={confirmTitle}
              minWidth={BUTTON_MIN_WIDTH}
              isDisabled={status === 'pending'}
              onPress={handleConfirm}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
};

const styles = StyleSheet.create({
  scrim: {flex: 1, padding: spacing.md, backgroundColor: colors.scrim},
  dialog: {
    width: '100%',
    maxWidth: 330,
    maxHeight: '90%',
    padding: spacing.md,
    gap: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
});

export default ConfirmDialog;
