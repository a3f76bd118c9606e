import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { useDiscardGuard } from '@/hooks/app/useDiscardGuard';
import { useIsOnline } from '@/hooks/app/useIsOnline';
import { usePhotoUploads } from '@/hooks/photos/usePhotoUploads';
import type { ReportCategory } from '@/store/api/generated';
import { useCreateReportMutation } from '@/store/api/supportApi';

export function useReportProblem(orderId: string) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [createReport, { isLoading: isSending, isSuccess, error }] = useCreateReportMutation();
  const [clientReportId] = useState(() => randomUUID());
  const [category, setCategory] = useState<ReportCategory>('damage');
  const [description, setDescription] = useState('');
  const [photoIds, setPhotoIds] = useState<string[]>([]);
  const photos = usePhotoUploads({
    photoIds,
    onAdd: (photoId) => setPhotoIds((ids) => [...ids, photoId]),
    onRemove: (photoId) => setPhotoIds((ids) => ids.filter((id) => id !== photoId)),
  });
  const discardGuard = useDiscardGuard(description.trim() !== '' && !isSuccess);

  useEffect(() => {
    if (!isSuccess) return;
    toast.success(t('help.report.sent'));
    navigation.goBack();
  }, [isSuccess, navigation, t]);

  function findDisabledReason() {
    if (!isOnline) return t('common.offlineReason');
    if (!description.trim()) return t('help.report.descriptionRequired');
    return photos.uploads.length > 0 ? t('help.report.photosPending') : undefined;
  }

  return {
    category,
    setCategory,
    description,
    setDescription,
    photos,
    isSending,
    error,
    discardGuard,
    disabledReason: findDisabledReason(),
    sendReport: () =>
      void createReport({
        orderId,
        reportRequest: { clientReportId, category, description, photoIds },
      }),
  };
}
