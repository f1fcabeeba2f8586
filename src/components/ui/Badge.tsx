import { StyleSheet, View } from 'react-native';
import { radii, spacing, type Tone } from '../../config/theme';
import { useTheme } from '../../hooks/theme/useTheme';
import Icon, { type IconName } from './Icon';
import Text from './Text';

type Props = { label: string; tone?: Tone; icon?: IconName };

export default function Badge({ label, tone = 'neutral', icon }: Props) {
  const { colors } = useTheme();

  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Soft`] }]}>
      {icon && <Icon name={icon} size={13} color={tone} />}
      <Text variant="badge" color={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 7,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1 },
});
