import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { fixedColors } from '../../config/theme';
import Text from './Text';

type Props = { children: string; style?: StyleProp<ViewStyle> };

export default function SectionLabel({ children, style }: Props) {
  return (
    <View style={[styles.label, style]}>
      <Text role="heading" variant="sectionLabel">
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    paddingLeft: 10,
    borderLeftWidth: 3,
    borderLeftColor: fixedColors.primary,
  },
});
