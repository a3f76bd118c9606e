import { openSettings } from 'expo-linking';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, Icon, Notice, Pressable, Text } from '@/components/ui';
import { MAX_PHOTO_COUNT } from '@/constants/photos';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { getErrorMessage } from '@/features/errors/apiError';
import type { PhotoUploads } from '@/hooks/photos/usePhotoUploads';

import { Photo } from './Photo';
import { UploadTile } from './UploadTile';

/** Shows and edits the photos of `usePhotoUploads`. */
export function PhotoPicker({ photos }: { photos: PhotoUploads }) {
  const { t } = useTranslation();
  const { photoIds, uploads, addPhotos } = photos;
  const count = photoIds.length + uploads.length;
  return (
    <View style={styles.picker}>
      <View style={styles.heading}>
        <Text variant="label">{t('photos.title')}</Text>
        <Text variant="caption" color="textSecondary">
          {t('photos.countOfMax', { current: count, max: MAX_PHOTO_COUNT })}
        </Text>
      </View>
      {count > 0 && (
        <View style={styles.row}>
          {photoIds.map((id) => (
            <RemovableTile key={id} onRemove={() => photos.removePhoto(id)}>
              <Photo id={id} />
            </RemovableTile>
          ))}
          {uploads.map((upload) => (
            <RemovableTile key={upload.key} onRemove={() => photos.removeUpload(upload)}>
              <UploadTile upload={upload} onRetry={() => photos.retryUpload(upload)} />
            </RemovableTile>
          ))}
        </View>
      )}
      {photos.canAdd && (
        <View style={styles.row}>
          <Chip
            icon="camera-outline"
            label={t('photos.camera')}
            style={styles.source}
            onPress={() => addPhotos('camera')}
          />
          <Chip
            icon="images-outline"
            label={t('photos.library')}
            style={styles.source}
            onPress={() => addPhotos('library')}
          />
        </View>
      )}
      <Problems photos={photos} />
    </View>
  );
}

function RemovableTile({ onRemove, children }: PropsWithChildren<{ onRemove: () => void }>) {
  const { t } = useTranslation();
  return (
    <View>
      {children}
      <Pressable aria-label={t('photos.remove')} style={styles.removeTarget} onPress={onRemove}>
        <View style={styles.removeMark}>
          <Icon name="close" size={16} color="onPrimary" />
        </View>
      </Pressable>
    </View>
  );
}

function Problems({ photos: { pickingProblem, uploadError } }: { photos: PhotoUploads }) {
  const { t } = useTranslation();
  return (
    <>
      {pickingProblem === 'denied' && (
        <Notice
          tone="info"
          message={t('photos.denied')}
          action={{ label: t('common.openSettings'), onPress: openSettings }}
        />
      )}
      {pickingProblem === 'failed' && <Notice message={t('photos.pickingFailed')} />}
      {uploadError !== undefined && (
        <Notice message={t('photos.uploadFailed', { reason: getErrorMessage(uploadError, t) })} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  source: { flexGrow: 1 },
  removeTarget: {
    position: 'absolute',
    top: 0,
    end: 0,
    width: sizes.target,
    height: sizes.target,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
  removeMark: { padding: spacing.xs, borderRadius: radii.round, backgroundColor: colors.text },
});
