import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { toast } from 'sonner-native';

import { Button } from '@/components/ui';
import type { Coordinates } from '@/features/map/coordinates';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { locateDevice } from '@/store/places';
import { selectDeviceLocation } from '@/store/slices/deviceLocation';

export function useDeviceLocation() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { position, isLocating } = useAppSelector(selectDeviceLocation);

  /** For a button: resolves to the position, or tells the customer why there is none. */
  async function requestPosition(): Promise<Coordinates | null> {
    const result = await dispatch(locateDevice({ canAskAgain: true }));
    if (typeof result !== 'string') return result;
    // The library's own button has no role, and a target under 44 pt.
    const action = (
      <Button
        variant="link"
        label={t('common.openSettings')}
        onPress={() => Linking.openSettings()}
      />
    );
    toast(t(`places.location.${result}`), {
      action: result === 'denied' ? action : undefined,
      // At the top it would cover the search field that it recommends.
      position: 'bottom-center',
    });
    return null;
  }

  return { position, isLocating, requestPosition };
}
