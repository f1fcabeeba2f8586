import type { IconName } from './Icon';
import ListRow from './ListRow';
import Switch from './Switch';

type Props = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
};

export default function SwitchRow({ value, onChange, ...rowProps }: Props) {
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={<Switch isOn={value} isDisabled={rowProps.isDisabled} />}
      {...rowProps}
    />
  );
}
