import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import Divider from '../ui/Divider';
import SectionLabel from '../ui/SectionLabel';

type Props = { label: string; children: ReactNode };

export default function RowSection({ label, children }: Props) {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View>
      <SectionLabel style={styles.label}>{label}</SectionLabel>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { marginVertical: spacing.xs },
});
