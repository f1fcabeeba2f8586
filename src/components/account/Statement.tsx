import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../../config/theme';
import type { IconName } from '../ui/Icon';
import IconTile from '../ui/IconTile';
import Text from '../ui/Text';

type Props = { icon: IconName; title: string; message: string; tone?: Tone };

export default function Statement({ icon, title, message, tone }: Props) {
  return (
    <View style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        <Text color="textSecondary">{message}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1 },
});
