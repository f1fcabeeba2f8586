import { Portal } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../config/theme';
import BottomActionBar from './BottomActionBar';
import ModalOverlay from './ModalOverlay';
import SheetPanel from './SheetPanel';
import Text from './Text';

type Props = {
  isOpen: boolean;
  onClose(): void;
  title: string;
  /** A TextLink at the end of the title row. */
  trailing?: ReactNode;
  /** Actions that stay in view while the content scrolls. */
  footer?: ReactNode;
  /** Mounted only while open, in a portal: `useRoute` is unavailable there. */
  children: ReactNode;
};

export default function Sheet({
  isOpen,
  onClose,
  title,
  trailing,
  footer,
  children,
}: Props) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  if (!isOpen || !isFocused) {
    return null;
  }
  return (
    <Portal>
      <ModalOverlay role="dialog" label={title} onDismiss={onClose}>
        <View
          style={[styles.container, { marginTop: insets.top + spacing.xl }]}
        >
          <SheetPanel
            onClose={onClose}
            safeAreaBottom={footer ? 0 : insets.bottom}
          >
            <View style={styles.titleRow}>
              <Text role="heading" variant="heading" style={styles.title}>
                {title}
              </Text>
              {trailing}
            </View>
            {children}
          </SheetPanel>
        </View>
        {footer ? <BottomActionBar>{footer}</BottomActionBar> : null}
      </ModalOverlay>
    </Portal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, pointerEvents: 'box-none' },
  titleRow: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  title: { flex: 1 },
});
