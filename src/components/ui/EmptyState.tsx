import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../config/theme';
import { useIsShortScreen } from '../../hooks/device/useIsShortScreen';
import { createThemedStyles } from '../../hooks/theme/createThemedStyles';
import Button from './Button';
import Icon, { type IconName } from './Icon';
import Text from './Text';

type Props = {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; icon?: IconName; onPress(): void };
  /** Secondary actions, shown under the button. */
  children?: ReactNode;
};

export default function EmptyState({
  icon,
  title,
  message,
  action,
  children,
}: Props) {
  const styles = useStyles();
  const isShortScreen = useIsShortScreen();
  const size = isShortScreen ? 56 : 112;
  const margin = isShortScreen ? spacing.sm : spacing.lg;

  return (
    <View style={styles.container}>
      <View style={{ width: size, height: size, marginVertical: margin }}>
        <View
          style={[
            styles.tile,
            styles.backTile,
            isShortScreen && styles.smallBackTile,
          ]}
        />
        <View style={[styles.tile, styles.frontTile]}>
          <Icon name={icon} size={size / 2} />
        </View>
      </View>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Button {...action} style={[styles.action, { marginTop: margin }]} />
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    container: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
    },
    tile: {
      position: 'absolute',
      width: '100%',
      height: '100%',
      borderRadius: radii.card,
    },
    backTile: {
      backgroundColor: colors.warningSoft,
      transform: [{ rotate: '-8deg' }],
    },
    smallBackTile: {
      borderRadius: radii.media,
      transform: [{ rotate: '-16deg' }],
    },
    frontTile: {
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    message: { maxWidth: 310 },
    action: { paddingHorizontal: spacing.xl },
  }),
);
