import type { SuspensionResponse } from '../../api/generated';
import { MODERATION_ACTIONS } from '../../config/moderation';
import { useLiftSuspension } from '../../hooks/moderation/useLiftSuspension';
import Button from '../ui/Button';
import RecordCard from './RecordCard';

type Props = { suspension: SuspensionResponse };

export default function SuspensionCard({ suspension }: Props) {
  const lift = useLiftSuspension(suspension.id);

  return (
    <RecordCard
      record={suspension}
      kind="suspend"
      title={MODERATION_ACTIONS.suspend.label}
    >
      <Button
        label="Lift suspension"
        variant="secondary"
        size="compact"
        {...lift}
      />
    </RecordCard>
  );
}
