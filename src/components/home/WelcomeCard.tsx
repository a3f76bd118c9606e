import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Text } from '@/components/ui';
import { VehicleArtwork } from '@/components/vehicles/VehicleArtwork';
import { spacing } from '@/constants/theme';

const VEHICLE_CODES = ['pickup', 'van', 'box'] as const;

/** Fills Home until the customer has an order. */
export function WelcomeCard() {
  const { t } = useTranslation();
  return (
    <Card>
      <View style={styles.vehicles}>
        {VEHICLE_CODES.map((code) => (
          <VehicleArtwork key={code} code={code} />
        ))}
      </View>
      <View>
        <Text variant="bodyStrong" centered>
          {t('home.welcome.title')}
        </Text>
        <Text variant="caption" color="textSecondary" centered>
          {t('home.welcome.message')}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  vehicles: { flexDirection: 'row', justifyContent: 'space-evenly', paddingTop: spacing.xs },
});
