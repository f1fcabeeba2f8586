import Card from '../ui/Card';
import ListRowSkeleton from '../ui/ListRowSkeleton';

export default function RowSkeleton() {
  return (
    <Card>
      <ListRowSkeleton shape="circle" />
    </Card>
  );
}
