import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useTextColumnStyle } from '../../hooks/theme/useTextColumnStyle';
import HeaderBar from './HeaderBar';
import type { IconName } from './Icon';
import IconButton from './IconButton';
import Text from './Text';

type Props = {
  title?: string;
  leading?: 'back' | 'close';
  /** Defaults to `navigation.goBack`. */
  onLeadingPress?(): void;
  actions?: { icon: IconName; label: string; onPress(): void }[];
  /** Text or a TextLink at the end of the title row. */
  trailing?: ReactNode;
  /** Controls under the title row. */
  children?: ReactNode;
  hasBorder?: boolean;
};

const LEADING_BUTTONS = {
  back: { icon: 'arrow-left', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
} as const;

export default function ScreenHeader({
  title,
  leading = 'back',
  onLeadingPress,
  actions,
  trailing,
  children,
  hasBorder,
}: Props) {
  const textColumnStyle = useTextColumnStyle();
  const navigation = useNavigation();

  return (
    <HeaderBar controls={children} hasBorder={hasBorder}>
      <IconButton
        {...LEADING_BUTTONS[leading]}
        onPress={onLeadingPress ?? navigation.goBack}
        style={styles.leading}
      />
      <View style={textColumnStyle}>
        {title ? (
          <Text role="heading" variant="screenTitle" numberOfLines={2}>
            {title}
          </Text>
        ) : null}
      </View>
      {trailing}
      {actions && (
        <View style={styles.actions}>
          {actions.map(action => (
            <IconButton key={action.label} {...action} />
          ))}
        </View>
      )}
    </HeaderBar>
  );
}

// The negative margins align the glyphs, not their targets, with the content.
const styles = StyleSheet.create({
  leading: { marginLeft: -spacing.md },
  actions: { flexDirection: 'row', marginRight: -spacing.md },
});
