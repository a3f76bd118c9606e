import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { MAX_REPORT_LENGTH } from '@/constants/textLimits';
import { isTooLong } from '@/features/text/length';
import { useDisabledReason } from '@/hooks/app/useDisabledReason';
import { useDiscardGuard } from '@/hooks/app/useDiscardGuard';
import { usePhotoUploads } from '@/hooks/photos/usePhotoUploads';
import type { ReportCategory } from '@/store/api/generated';
import { useCreateReportMutation } from '@/store/api/supportApi';

export function useReportProblem(orderId: string) {
  const { t } = useTranslation();
  const [createReport, { isLoading: isSending, error }] = useCreateReportMutation();
  const [clientReportId] = useState(() => randomUUID());
  const [category, setCategory] = useState<ReportCategory>('damage');
  const [description, setDescription] = useState('');
  const [photoIds, setPhotoIds] = useState<string[]>([]);
  const photos = usePhotoUploads({
    photoIds,
    onAdd: (photoId) => setPhotoIds((ids) => [...ids, photoId]),
    onRemove: (photoId) => setPhotoIds((ids) => ids.filter((id) => id !== photoId)),
  });
  const discardGuard = useDiscardGuard(description.trim() !== '');

  async function sendReport() {
    const reportRequest = { clientReportId, category, description, photoIds };
    if ((await createReport({ orderId, reportRequest })).error) return;
    toast.success(t('help.report.sent'));
    discardGuard.leaveScreen();
  }

  function findDisabledReason() {
    if (!description.trim()) return t('help.report.descriptionRequired');
    if (isTooLong(description, MAX_REPORT_LENGTH)) return t('common.shortenText');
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
    disabledReason: useDisabledReason(findDisabledReason()),
    sendReport,
  };
}
