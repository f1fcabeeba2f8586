import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import type { OutboxItem } from '../../services/outbox/types';
import OutboxCard from '../outbox/OutboxCard';
import SectionLabel from '../ui/SectionLabel';

type Props = {
  items: OutboxItem[];
  /** The label of the list below, or null if that list is empty. */
  listLabel: string | null;
};

export default function UnsentSection({ items, listLabel }: Props) {
  return (
    <View style={styles.section}>
      <SectionLabel>Not sent yet</SectionLabel>
      {items.map(item => (
        <OutboxCard key={item.localId} item={item} />
      ))}
      {listLabel !== null && (
        <SectionLabel style={styles.listLabel}>{listLabel}</SectionLabel>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, paddingBottom: spacing.md },
  listLabel: { marginTop: spacing.sm },
});
