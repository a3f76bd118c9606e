import { useTranslation } from 'react-i18next';

import { PriceBreakdown } from '@/components/orders/PriceBreakdown';
import { RouteCard } from '@/components/route/RouteCard';
import { RouteStops } from '@/components/route/RouteStops';
import { Divider, Notice } from '@/components/ui';
import type { PricedMove } from '@/features/orders/priceLines';
import type { OrderDetail } from '@/store/api/generated';

type TripCardProps = PricedMove & Pick<OrderDetail, 'pickup' | 'dropoff'>;

/** The route on a small map, the stops and the price. */
export function TripCard({ pickup, dropoff, ...move }: TripCardProps) {
  const { t } = useTranslation();
  const { polyline, estimated } = move.route;
  return (
    <RouteCard pickup={pickup} dropoff={dropoff} polyline={polyline}>
      <RouteStops pickup={pickup} dropoff={dropoff} />
      {estimated && <Notice tone="info" message={t('review.estimated')} />}
      <Divider />
      <PriceBreakdown {...move} />
    </RouteCard>
  );
}
