import { ProgressSteps } from '@/components/ui';
import { DELIVERY_STEPS } from '@/features/orders/status';
import type { OrderStatus } from '@/store/api/generated';

export function OrderProgress({ status }: { status: OrderStatus }) {
  const reachedCount = DELIVERY_STEPS.indexOf(status) + 1;
  return <ProgressSteps stepCount={DELIVERY_STEPS.length} reachedCount={reachedCount} />;
}
