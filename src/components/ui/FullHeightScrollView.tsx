import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

type Props = Pick<ScrollViewProps, 'children' | 'scrollEnabled'>;

/** Stretches its content to the full height, and scrolls if large text exceeds it. */
export default function FullHeightScrollView(props: Props) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
