import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../config/theme';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import IconTile from '../ui/IconTile';
import Text from '../ui/Text';
import type { OnboardingContent } from './onboardingCards';

type Props = OnboardingContent['caption'] & { isCompact: boolean };

export default function OnboardingCaption({
  icon,
  tone,
  title,
  subtitle,
  isCompact,
}: Props) {
  if (isCompact) {
    return (
      <Card variant="floating" style={[styles.row, styles.pill]}>
        <Icon name={icon} size={18} color={tone} />
        <Text variant="label" style={styles.text}>
          {title}
        </Text>
      </Card>
    );
  }
  return (
    <Card variant="floating" style={[styles.row, styles.card]}>
      <IconTile icon={icon} tone={tone} shape="circle" />
      <View style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="textMuted">
          {subtitle}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  card: { gap: spacing.md, marginLeft: '6%' },
  pill: {
    alignSelf: 'center',
    gap: spacing.sm,
    paddingVertical: 6,
    borderRadius: radii.pill,
  },
  text: { flexShrink: 1 },
});
