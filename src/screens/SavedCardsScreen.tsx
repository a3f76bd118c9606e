import { useTranslation } from 'react-i18next';

import { DeleteButton } from '@/components/account/DeleteButton';
import { DeleteDialog } from '@/components/account/DeleteDialog';
import { RowGroupSkeleton } from '@/components/skeletons/RowGroupSkeleton';
import { EmptyState, ErrorState, ListRow, RowGroup, Screen, Text } from '@/components/ui';
import { formatCardLabel } from '@/features/payments/cardLabel';
import { useSavedCards } from '@/hooks/payments/useSavedCards';
import type { ScreenProps } from '@/navigation/types';

export function SavedCardsScreen({ navigation }: ScreenProps<'SavedCards'>) {
  const { t } = useTranslation();

  const { cards, error, dialog, ...savedCards } = useSavedCards();
  return (
    <Screen title={t('payments.savedCards.title')}>
      {!cards &&
        (error ? (
          <ErrorState error={error} onRetry={savedCards.reloadCards} />
        ) : (
          <RowGroupSkeleton rowCount={2} />
        ))}
      {cards?.length === 0 && (
        <EmptyState
          icon="card-outline"
          title={t('payments.savedCards.emptyTitle')}
          message={t('payments.savedCards.hint')}
          action={{
            label: t('payments.savedCards.emptyAction'),
            onPress: () => navigation.navigate('TopUp'),
          }}
        />
      )}
      {cards && cards.length > 0 && (
        <>
          <RowGroup>
            {cards.map((card) => {
              const label = formatCardLabel(card.brand, card.last4);
              return (
                <ListRow
                  key={card.id}
                  icon="card-outline"
                  tone="primary"
                  title={label}
                  trailing={
                    <DeleteButton
                      label={t('payments.savedCards.deleteCard', { card: label })}
                      onPress={() => savedCards.askToDelete(card)}
                    />
                  }
                />
              );
            })}
          </RowGroup>
          <Text variant="caption" color="textSecondary">
            {t('payments.savedCards.hint')}
          </Text>
        </>
      )}
      {dialog && (
        <DeleteDialog
          visible={dialog.visible}
          onClose={savedCards.closeDialog}

          title={t('payments.savedCards.question', {
            card: formatCardLabel(dialog.card.brand, dialog.card.last4),
          })}
          message={t('payments.savedCards.consequence')}
          actionLabel={t('payments.savedCards.delete')}
          errorMessage={savedCards.deletionError}
          isDeleting={savedCards.isDeleting}
          onDelete={() => savedCards.confirmDeletion(dialog.card.id)}
        />
      )}
    </Screen>
  );
}
