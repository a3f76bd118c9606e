import { RouteCardSkeleton } from '@/components/skeletons/RouteCardSkeleton';
import { RowGroupSkeleton } from '@/components/skeletons/RowGroupSkeleton';

export function CheckoutSkeleton() {
  return (
    <>
      <RouteCardSkeleton />
      <RowGroupSkeleton rowCount={3} />
    </>
  );
}
