import { radii } from '../../config/theme';
import Card from '../ui/Card';
import ListRowSkeleton from '../ui/ListRowSkeleton';

export default function RowSkeleton() {
  return (
    <Card>
      <ListRowSkeleton tileRadius={radii.pill} />
    </Card>
  );
}
