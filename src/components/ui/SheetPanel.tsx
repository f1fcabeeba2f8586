import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../config/theme';
import { createThemedStyles } from '../../hooks/theme/createThemedStyles';
import SheetBackground from './SheetBackground';
import SheetHandle from './SheetHandle';

type Props = {
  children: ReactNode;
  onClose(): void;
  safeAreaBottom?: number;
  /** Floats the sheet this far above its parent's bottom edge. */
  bottomGap?: number;
};

/** A non-modal sheet at the bottom of its parent, as tall as its content. */
export default function SheetPanel({
  children,
  onClose,
  safeAreaBottom = 0,
  bottomGap = 0,
}: Props) {
  const styles = useStyles();
  const isDetached = bottomGap > 0;

  return (
    <BottomSheet
      // By default the content is one "adjustable" element that hides its children.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backgroundComponent={SheetBackground}
      backgroundStyle={isDetached && styles.detachedBackground}
      handleComponent={SheetHandle}
      detached={isDetached}
      bottomInset={bottomGap}
      style={isDetached && styles.detachedSheet}
      enablePanDownToClose
      onClose={onClose}
    >
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        style={isDetached && styles.detachedScrollView}
      >
        <View
          style={[
            styles.content,
            { paddingBottom: safeAreaBottom + spacing.lg },
          ]}
        >
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    content: { gap: spacing.md, paddingHorizontal: spacing.lg },
    detachedSheet: { marginHorizontal: spacing.sm },
    // Keeps scrolled content off the background's border. `marginTop` restores the height.
    detachedScrollView: { marginTop: -1, marginBottom: 1 },
    detachedBackground: {
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.sheet,
    },
  }),
);
