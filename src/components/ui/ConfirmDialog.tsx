import { useEffect } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { radii, spacing } from '../../config/theme';
import { createThemedStyles } from '../../hooks/theme/createThemedStyles';
import { resolveConfirmation, useDialogStore } from '../../stores/dialogStore';
import Button from './Button';
import IconTile from './IconTile';
import ModalOverlay from './ModalOverlay';
import Text from './Text';

export default function ConfirmDialog() {
  const styles = useStyles();
  const request = useDialogStore(state => state.request);

  // On Android, the store outlives the activity and the screen that asked.
  useEffect(() => () => resolveConfirmation(false), []);

  if (!request) {
    return null;
  }
  const {
    title,
    message,
    confirmLabel,
    cancelLabel = 'Cancel',
    isDestructive,
    icon = isDestructive ? 'alert-outline' : 'help',
  } = request;

  return (
    <ModalOverlay
      role="alertdialog"
      label={title}
      onDismiss={() => resolveConfirmation(false)}
    >
      <ScrollView
        style={styles.dialog}
        contentContainerStyle={styles.content}
        alwaysBounceVertical={false}
      >
        <IconTile icon={icon} tone={isDestructive ? 'danger' : 'warning'} />
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text color="textSecondary" style={styles.message}>
          {message}
        </Text>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={() => resolveConfirmation(true)}
        />
        <Button
          label={cancelLabel}
          variant="secondary"
          onPress={() => resolveConfirmation(false)}
        />
      </ScrollView>
    </ModalOverlay>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    dialog: {
      flexGrow: 0,
      alignSelf: 'center',
      width: '88%',
      maxWidth: 400,
      maxHeight: '85%',
      borderRadius: radii.sheet,
      backgroundColor: colors.surface,
    },
    content: { gap: spacing.md, padding: 20 },
    message: { marginBottom: spacing.sm },
  }),
);
