import type { DuplicateCandidate } from '../../api/generated';
import { openReport } from '../../navigation/openReport';
import type { Coordinates } from '../../types/geo';
import { formatDistance } from '../../utils/formatQuantity';
import { measureDistanceM } from '../../utils/geo';
import ReportCard from '../reports/ReportCard';
import Button from '../ui/Button';
import Sheet from '../ui/Sheet';
import Text from '../ui/Text';

type Props = {
  duplicate: DuplicateCandidate;
  origin: Coordinates;
  isBusy: boolean;
  isFollowPending: boolean;
  onFollow(): void;
  onSubmit(): void;
  onClose(): void;
};

export default function DuplicateSheet({
  duplicate,
  origin,
  isBusy,
  isFollowPending,
  onFollow,
  onSubmit,
  onClose,
}: Props) {
  const distance = formatDistance(
    Math.max(measureDistanceM(origin, duplicate), 1),
  );

  return (
    <Sheet isOpen title="Follow this instead?" onClose={onClose}>
      <Text color="textSecondary">
        {duplicate.isAuthor ? 'You already reported this' : 'This was reported'}{' '}
        {distance} from your pin. If you follow it, your draft is discarded.
      </Text>
      <ReportCard report={duplicate} onPress={openReport} />
      <Button
        label="Follow this report"
        icon="bell-plus-outline"
        isDisabled={isBusy}
        isBusy={isFollowPending}
        onPress={onFollow}
      />
      <Button
        label={
          duplicate.isAuthor
            ? 'This is different, submit it'
            : 'Mine is different, submit it'
        }
        variant="secondary"
        isDisabled={isBusy || isFollowPending}
        onPress={onSubmit}
      />
    </Sheet>
  );
}
