import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { fixedColors, radii } from '../../config/theme';
import Icon, { type IconName } from './Icon';
import Text from './Text';

type Props = { label: string; icon?: IconName; style?: StyleProp<ViewStyle> };

/** A short caption drawn over a photo or a video. */
export default function MediaLabel({ label, icon, style }: Props) {
  return (
    <View style={[styles.label, style]}>
      {icon && <Icon name={icon} size={14} color="onMedia" />}
      <Text variant="footnoteStrong" color="onMedia">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: radii.control,
    backgroundColor: fixedColors.mediaScrim,
  },
});
