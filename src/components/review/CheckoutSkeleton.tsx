import { Skeleton } from '@/components/ui';

export function CheckoutSkeleton() {
  return (
    <>
      <Skeleton height={380} />
      <Skeleton height={26} width={100} />
      <Skeleton height={190} />
    </>
  );
}
