import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, spacing, type Tone } from '../../config/theme';
import { useTextColumnStyle } from '../../hooks/theme/useTextColumnStyle';
import { useTheme } from '../../hooks/theme/useTheme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import Icon, { type IconName } from './Icon';
import Text from './Text';

type Props = {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** A short action, shown beside the message. */
  trailing?: ReactNode;
  /** Actions, shown under the message. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'information-outline',
  info: 'information-outline',
  warning: 'alert-outline',
  success: 'check-circle-outline',
  danger: 'alert-circle-outline',
};

export default function Notice({
  message,
  title,
  tone = 'neutral',
  icon = DEFAULT_ICONS[tone],
  trailing,
  children,
  style,
}: Props) {
  const { colors } = useTheme();
  const textColumnStyle = useTextColumnStyle();
  useAnnouncement(
    tone === 'danger' || tone === 'warning' ? message : undefined,
  );

  return (
    <View
      style={[styles.notice, { backgroundColor: colors[`${tone}Soft`] }, style]}
    >
      <View style={[styles.row, Boolean(trailing) && styles.wrappingRow]}>
        <Icon name={icon} color={tone} />
        <View style={trailing ? textColumnStyle : styles.text}>
          {title ? (
            <Text variant="bodyStrong" color={tone}>
              {title}
            </Text>
          ) : null}
          <Text
            role={tone === 'danger' ? 'alert' : undefined}
            variant="captionStrong"
            color={tone}
          >
            {message}
          </Text>
        </View>
        {trailing}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.sm, padding: spacing.md, borderRadius: radii.media },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  wrappingRow: { flexWrap: 'wrap' },
  text: { flex: 1 },
});
