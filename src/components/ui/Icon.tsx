import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ColorName } from '../../config/theme';
import { useTheme } from '../../hooks/theme/useTheme';

export type IconName = MaterialDesignIconsIconName;

type Props = { name: IconName; size?: number; color?: ColorName };

/** Decorative: the control or text beside it carries the meaning. */
export default function Icon({ name, size = 20, color = 'text' }: Props) {
  const { colors } = useTheme();

  return (
    <MaterialDesignIcons
      name={name}
      size={size}
      color={colors[color]}
      aria-hidden
    />
  );
}
