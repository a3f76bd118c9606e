import { useTranslation } from 'react-i18next';

import { Card, Divider, ListRow, SwitchRow } from '@/components/ui';
import { VehicleArtwork } from '@/components/vehicles/VehicleArtwork';
import type { CompleteDraft } from '@/features/booking/orderRequest';

interface OptionsCardProps {
  draft: CompleteDraft;
  disabled: boolean;
  onDeliveryCodeChange: (isEnabled: boolean) => void;
  onEditVehicle: () => void;
}

export function OptionsCard(props: OptionsCardProps) {
  const { draft, disabled, onDeliveryCodeChange, onEditVehicle } = props;
  const { t } = useTranslation();
  return (
    <Card variant="list">
      <SwitchRow
        icon="keypad-outline"
        title={t('review.deliveryCode')}
        subtitle={t('review.deliveryCodeHint')}
        value={draft.deliveryCodeEnabled}
        disabled={disabled}
        onChange={onDeliveryCodeChange}
      />
      <Divider />
      <ListRow
        leading={<VehicleArtwork code={draft.vehicleCode} width={40} />}
        title={t(`common.vehicles.${draft.vehicleCode}`)}
        subtitle={t('review.editVehicle')}
        disabled={disabled}
        onPress={onEditVehicle}
      />
    </Card>
  );
}
