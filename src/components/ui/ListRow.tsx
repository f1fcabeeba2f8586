import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { spacing } from '../../config/theme';
import Icon, { type IconName } from './Icon';
import IconTile from './IconTile';
import Text from './Text';
import Touchable from './Touchable';

type Props = Pick<
  AccessibilityProps,
  'role' | 'aria-label' | 'aria-checked'
> & {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Defaults to a chevron in a pressable row; null shows nothing. */
  trailing?: ReactNode;
  onPress?(): void;
  isDestructive?: boolean;
  isDisabled?: boolean;
};

export default function ListRow({
  title,
  subtitle,
  icon,
  onPress,
  trailing = onPress && <Icon name="chevron-right" color="textMuted" />,
  isDestructive = false,
  isDisabled = false,
  ...accessibilityProps
}: Props) {
  const enabledColor = isDestructive ? 'danger' : 'text';
  const content = (
    <>
      {icon && <IconTile icon={icon} />}
      <View style={styles.text}>
        <Text
          variant="bodyStrong"
          color={isDisabled ? 'textMuted' : enabledColor}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </>
  );

  return onPress ? (
    <Touchable
      aria-label={subtitle ? `${title}, ${subtitle}` : title}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
      {...accessibilityProps}
    >
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  text: { flex: 1 },
});
