import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import SheetBackground from './SheetBackground';
import SheetHandle from './SheetHandle';

type Props = { children: ReactNode; onClose(): void; bottomInset?: number };

/** A non-modal sheet at the bottom of its parent, as tall as its content. */
export default function SheetPanel({
  children,
  onClose,
  bottomInset = 0,
}: Props) {
  return (
    <BottomSheet
      // By default the content is one "adjustable" element that hides its children.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      enablePanDownToClose
      onClose={onClose}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          style={[styles.content, { paddingBottom: bottomInset + spacing.lg }]}
        >
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
