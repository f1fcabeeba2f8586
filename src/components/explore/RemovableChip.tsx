import Chip from '../ui/Chip';
import type { IconName } from '../ui/Icon';

type Props = { label: string; icon?: IconName; onRemove(): void };

export default function RemovableChip({ label, icon, onRemove }: Props) {
  return (
    <Chip
      label={label}
      aria-label={`Remove filter: ${label}`}
      icon={icon}
      trailingIcon="close"
      onPress={onRemove}
    />
  );
}
