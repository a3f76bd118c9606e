import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile, Pressable, ProgressBar } from '@/components/ui';
import { colors, radii, spacing } from '@/constants/theme';
import type { PhotoUpload } from '@/hooks/photos/usePhotoUploads';

import { PHOTO_SIZE } from './Photo';

/** A photo that is uploading, or whose upload failed. */
export function UploadTile({ upload, onRetry }: { upload: PhotoUpload; onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <View style={styles.tile}>
      <Image source={upload.photo.uri} alt="" style={[StyleSheet.absoluteFill, styles.preview]} />
      {upload.error ? (
        <Pressable aria-label={t('photos.retryUpload')} style={styles.retry} onPress={onRetry}>
          <IconTile name="refresh" tone="error" round />
        </Pressable>
      ) : (
        <View style={styles.progress}>
          <ProgressBar label={t('photos.uploading')} percent={upload.progress * 100} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: PHOTO_SIZE,
    height: PHOTO_SIZE,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radii.input,
    backgroundColor: colors.muted,
  },
  preview: { opacity: 0.45 },
  // In the corner opposite the remove button, whose target reaches the centre.
  retry: { flex: 1, alignItems: 'flex-start', justifyContent: 'flex-end', padding: spacing.xs },
  progress: { padding: spacing.sm },
});
