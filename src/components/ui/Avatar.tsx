import { StyleSheet, View } from 'react-native';
import { radii } from '../../config/theme';
import { createThemedStyles } from '../../hooks/theme/createThemedStyles';
import IconTile from './IconTile';
import Text from './Text';

type Props = {
  /** Null for an anonymous author. */
  name: string | null;
  size?: 'regular' | 'large';
};

function formatInitials(name: string): string {
  return name
    .trim()
    .split(/\s+/)
    .slice(0, 2)
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export default function Avatar({ name, size = 'regular' }: Props) {
  const styles = useStyles();

  if (name === null) {
    return <IconTile icon="incognito" shape="circle" />;
  }
  return (
    <View aria-hidden style={[styles.avatar, styles[size]]}>
      <Text
        variant={size === 'large' ? 'heading' : 'label'}
        color={size === 'large' ? 'onPrimary' : 'textSecondary'}
        allowFontScaling={false}
      >
        {formatInitials(name)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    avatar: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
    },
    regular: { width: 36, height: 36, backgroundColor: colors.surfaceMuted },
    large: { width: 64, height: 64, backgroundColor: colors.primary },
  }),
);
