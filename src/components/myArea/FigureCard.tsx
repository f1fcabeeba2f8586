import { StyleSheet, View } from 'react-native';
import Card from '../ui/Card';
import Text from '../ui/Text';

type Props = { value: string; label: string };

export default function FigureCard({ value, label }: Props) {
  return (
    <Card style={styles.card}>
      <View accessible role="group" aria-label={`${value} ${label}`}>
        <Text variant="heading">{value}</Text>
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The widths follow the content, so that "12 days" fits on a narrow phone.
  card: { flexGrow: 1, minWidth: '27%' },
});
