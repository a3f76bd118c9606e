import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import type { OrderStatus } from '@/store/api/generated';

const TONES: Partial<Record<OrderStatus, Tone>> = {
  searching: 'warning',
  delivered: 'success',
  completed: 'success',
  cancelled: 'error',
  expired: 'neutral',
  abandoned: 'neutral',
};

export function StatusBadge({ status }: { status: OrderStatus }) {
  const { t } = useTranslation();
  return <Badge label={t(`history.status.${status}`)} tone={TONES[status] ?? 'info'} />;
}
