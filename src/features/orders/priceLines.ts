import type { TFunction } from 'i18next';

import { formatDistance } from '@/features/format/travel';
import type { OrderDetail } from '@/store/api/generated';

export type PricedMove = Pick<OrderDetail, 'vehicleCode' | 'route' | 'price' | 'loaderCount'>;

/** Returns the lines that add up to the total. A charge that does not apply has no line. */
export function listPriceLines(move: PricedMove, t: TFunction) {
  const { vehicleCode, route, price, loaderCount } = move;
  const distance = { distance: formatDistance(route.distanceMeters, t), billedKm: price.billedKm };
  const optionalLines = [
    { label: t('price.minimumFare'), halalas: price.minimumFareSupplementHalalas },
    { label: t('price.loaders', { count: loaderCount }), halalas: price.loaderFeeHalalas },
  ];
  return [
    {
      label: t('price.baseFare', { vehicle: t(`common.vehicles.${vehicleCode}`) }),
      halalas: price.baseFareHalalas,
    },
    {
      label: t(route.estimated ? 'price.estimatedDistance' : 'price.distance', distance),
      halalas: price.distanceFareHalalas,
    },
    ...optionalLines.filter((line) => line.halalas > 0),
    { label: t('price.vat'), halalas: price.vatHalalas },
  ];
}
