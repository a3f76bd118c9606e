import { Image } from 'expo-image';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, Pressable } from '@/components/ui';
import { colors, radii } from '@/constants/theme';
import { useServices } from '@/services/context';
import { useAppSelector } from '@/store/hooks';

export const PHOTO_SIZE = 88;

/** A square thumbnail of one of the customer's uploads. */
export function Photo({ id, size = PHOTO_SIZE }: { id: string; size?: number }) {
  const { t } = useTranslation();
  const { apiUrl } = useServices().config;
  const token = useAppSelector((state) => state.session.token);
  const [hasFailed, setHasFailed] = useState(false);
  const source = useMemo(
    () => ({ uri: `${apiUrl}/photos/${id}`, headers: { Authorization: `Bearer ${token}` } }),
    [apiUrl, id, token],
  );
  const style = [styles.photo, { width: size, height: size }];

  if (hasFailed) {
    return (
      <Pressable aria-label={t('photos.reload')} style={style} onPress={() => setHasFailed(false)}>
        <Icon name="refresh" color="textSecondary" />
      </Pressable>
    );
  }
  return (
    <Image
      accessible
      accessibilityLabel={t('photos.photo')}
      source={source}
      // A disk cache would keep private photos after sign-out.
      cachePolicy="memory"
      transition={180}
      style={style}
      onError={() => setHasFailed(true)}
    />
  );
}

const styles = StyleSheet.create({
  photo: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    backgroundColor: colors.muted,
  },
});
