import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { createThemedStyles } from '../../hooks/theme/createThemedStyles';
import Notice from '../ui/Notice';
import Text from '../ui/Text';

type Props = {
  /** An avatar or a status icon. */
  marker: ReactNode;
  title: string;
  badges?: ReactNode;
  caption?: string;
  text?: string | null;
  menuButton?: ReactNode;
  isHidden?: boolean;
  /** The last row draws no line to the next one. */
  isLast: boolean;
  children?: ReactNode;
};

export default function TimelineRow({
  marker,
  title,
  badges,
  caption,
  text,
  menuButton,
  isHidden = false,
  isLast,
  children,
}: Props) {
  const styles = useStyles();

  return (
    <View style={styles.row}>
      <View style={styles.markerColumn}>
        {marker}
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={styles.content}>
        <View style={styles.header}>
          <View style={styles.heading}>
            <View style={styles.titleRow}>
              <Text variant="bodyStrong" style={styles.title}>
                {title}
              </Text>
              {badges}
            </View>
            {caption ? (
              <Text variant="caption" color="textMuted">
                {caption}
              </Text>
            ) : null}
          </View>
          {menuButton}
        </View>
        {text ? (
          <Text color="textSecondary" selectable>
            {text}
          </Text>
        ) : null}
        {children}
        {isHidden && (
          <Notice
            icon="eye-off-outline"
            message="Moderators hid this. Other people cannot see it."
            style={styles.hiddenNotice}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
    },
    markerColumn: { alignItems: 'center' },
    line: {
      flex: 1,
      width: 2,
      marginVertical: spacing.xs,
      backgroundColor: colors.border,
    },
    content: { flex: 1, gap: spacing.xs, paddingBottom: spacing.lg },
    header: { flexDirection: 'row', alignItems: 'flex-start' },
    heading: { flex: 1 },
    titleRow: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      gap: spacing.xs,
    },
    hiddenNotice: { marginTop: spacing.xs },
    title: { flexShrink: 1 },
  }),
);
