import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { fixedColors, radii, spacing } from '../../config/theme';
import { useIsShortScreen } from '../../hooks/device/useIsShortScreen';
import FormScrollView from '../form/FormScrollView';
import Icon, { type IconName } from '../ui/Icon';
import Logo from '../ui/Logo';
import Screen from '../ui/Screen';
import ScreenHeader from '../ui/ScreenHeader';
import Text from '../ui/Text';

type Props = Pick<
  ComponentProps<typeof ScreenHeader>,
  'leading' | 'onLeadingPress'
> & {
  /** Defaults to the logo. */
  icon?: IconName;
  title: string;
  message: ReactNode;
  children: ReactNode;
  /** Stays at the bottom of a tall screen. */
  footer?: ReactNode;
  shouldScrollToEnd?: boolean;
};

const ICON_TILE_SIZE = 64;

export default function AuthLayout({
  icon,
  title,
  message,
  children,
  footer,
  shouldScrollToEnd,
  ...headerProps
}: Props) {
  const isShortScreen = useIsShortScreen();
  const iconTile = icon ? (
    <View style={styles.iconTile}>
      <Icon name={icon} size={34} color="onPrimary" />
    </View>
  ) : (
    <Logo size={ICON_TILE_SIZE} />
  );

  return (
    <Screen background="surface">
      <ScreenHeader hasBorder={false} {...headerProps} />
      <FormScrollView
        shouldScrollToEnd={shouldScrollToEnd}
        contentContainerStyle={styles.content}
      >
        {!isShortScreen && iconTile}
        <View style={styles.heading}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text color="textSecondary">{message}</Text>
        </View>
        {children}
        <View style={styles.footer}>{footer}</View>
      </FormScrollView>
      <View style={styles.bottomStripe} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.xl, paddingTop: spacing.xs },
  iconTile: {
    width: ICON_TILE_SIZE,
    height: ICON_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: fixedColors.primary,
  },
  heading: { gap: spacing.xs },
  footer: { marginTop: 'auto' },
  bottomStripe: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: spacing.sm,
    backgroundColor: fixedColors.primary,
    pointerEvents: 'none',
  },
});
