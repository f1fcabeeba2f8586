import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import HeaderBar from './HeaderBar';
import Text from './Text';

type Props = {
  title: string;
  trailing?: ReactNode;
  /** Controls under the title row. */
  children?: ReactNode;
};

export default function TabHeader({ title, trailing, children }: Props) {
  return (
    <HeaderBar controls={children}>
      <Text role="heading" variant="title" style={styles.title}>
        {title}
      </Text>
      <View style={styles.trailing}>{trailing}</View>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  title: { flexGrow: 1 },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
