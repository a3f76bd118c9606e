import { nanoid } from '@reduxjs/toolkit';
import { useRef, useState } from 'react';
import { useStore } from 'react-redux';

import { MAX_PHOTO_COUNT } from '@/constants/photos';
import { useServices } from '@/services/context';
import type { PhotoSource, PickedPhoto } from '@/services/photos';
import { photosApi } from '@/store/api/photosApi';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import type { RootState } from '@/store/types';

/** A photo that has not reached the server yet. */
export interface PhotoUpload {
  key: string;
  photo: PickedPhoto;
  progress: number;
  error?: unknown;
}

interface PhotoList {
  photoIds: readonly string[];
  /** Called when an upload finishes, which can be after the screen has closed. */
  onAdd: (photoId: string) => void;
  onRemove: (photoId: string) => void;
}

export type PhotoUploads = ReturnType<typeof usePhotoUploads>;

/** The state behind a PhotoPicker. Call it in the screen, so that uploads outlive a sheet. */
export function usePhotoUploads({ photoIds, onAdd, onRemove }: PhotoList) {
  const { photos } = useServices();
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const token = useAppSelector((state) => state.session.token);
  const [uploads, setUploads] = useState<PhotoUpload[]>([]);
  const [pickingProblem, setPickingProblem] = useState<'denied' | 'failed' | null>(null);
  const removedKeys = useRef(new Set<string>());
  const remainingCount = MAX_PHOTO_COUNT - photoIds.length - uploads.length;

  function updateUpload(key: string, change: Partial<PhotoUpload>) {
    setUploads((all) => all.map((item) => (item.key === key ? { ...item, ...change } : item)));
  }

  function removeUpload({ key }: PhotoUpload) {
    removedKeys.current.add(key);
    setUploads((all) => all.filter((item) => item.key !== key));
  }

  async function sendUpload(upload: PhotoUpload) {
    const { key, photo } = upload;
    if (removedKeys.current.has(key)) return;
    updateUpload(key, { progress: 0, error: undefined });
    try {
      const uri = await photos.shrinkPhoto(photo);
      // A queued photo must not reach the account of whoever signs in next.
      if (store.getState().session.token !== token) return;
      const onProgress = (progress: number) => updateUpload(key, { progress });
      const request = photosApi.endpoints.sendPhoto.initiate({ uri, onProgress }, { track: false });
      const { id } = await dispatch(request).unwrap();
      if (!removedKeys.current.has(key)) onAdd(id);
      removeUpload(upload);
    } catch (error) {
      updateUpload(key, { error });
    }
  }

  async function addPhotos(source: PhotoSource) {
    const result = await photos.pickPhotos(source, remainingCount).catch(() => 'failed' as const);
    if (typeof result === 'string') return setPickingProblem(result);
    setPickingProblem(null);
    const newUploads = result.map((photo) => ({ key: nanoid(), photo, progress: 0 }));
    setUploads((all) => [...all, ...newUploads]);
    // One at a time, so that only one full-size bitmap is in memory.
    for (const upload of newUploads) await sendUpload(upload);
  }

  return {
    photoIds,
    uploads,
    pickingProblem,
    canAdd: remainingCount > 0,
    isUploading: uploads.some(({ error }) => !error),
    uploadError: uploads.find(({ error }) => error)?.error,
    addPhotos,
    retryUpload: sendUpload,
    removeUpload,
    removePhoto: onRemove,
  };
}
