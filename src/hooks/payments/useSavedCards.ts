import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { getErrorMessage, getRefusal } from '@/features/errors/apiError';
import type { SavedCardSummary } from '@/store/api/generated';
import { useDeleteCardMutation, useListCardsQuery } from '@/store/api/paymentsApi';
import { getLoadError } from '@/store/api/queryResult';

export function useSavedCards() {
  const { t } = useTranslation();
  const query = useListCardsQuery();
  const [deleteCard, deletion] = useDeleteCardMutation();
  // The card stays set while its dialog closes, so that the text does not change.
  const [dialog, setDialog] = useState<{ card: SavedCardSummary; visible: boolean }>();
  const closeDialog = () => setDialog((current) => current && { ...current, visible: false });

  function askToDelete(card: SavedCardSummary) {
    deletion.reset();
    setDialog({ card, visible: true });
  }

  async function confirmDeletion(cardId: string) {
    const result = await deleteCard({ cardId });
    // After a lost reply, the retry finds the card already deleted.
    if (result.error && getRefusal(result.error)?.status !== 404) return;
    closeDialog();
    toast.success(t('payments.savedCards.deleted'));
  }

  return {
    cards: query.data?.items,
    error: getLoadError(query),
    reloadCards: query.refetch,
    dialog,
    askToDelete,
    closeDialog,
    confirmDeletion,
    isDeleting: deletion.isLoading,
    deletionError: deletion.error && getErrorMessage(deletion.error, t),
  };
}
