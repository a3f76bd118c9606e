import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  Dialog,
  Divider,
  EmptyState,
  ErrorState,
  IconButton,
  ListRow,
  Notice,
  Screen,
  Skeleton,
  Text,
} from '@/components/ui';
import { formatCardLabel } from '@/features/payments/cardLabel';
import { useIsOnline } from '@/hooks/app/useIsOnline';
import { useSavedCards } from '@/hooks/payments/useSavedCards';
import type { ScreenProps } from '@/navigation/types';

export function SavedCardsScreen({ navigation }: ScreenProps<'SavedCards'>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { cards, error, dialog, ...savedCards } = useSavedCards();
  return (
    <Screen title={t('payments.savedCards.title')}>
      {!cards &&
        (error ? (
          <ErrorState error={error} onRetry={savedCards.refetch} />
        ) : (
          <Skeleton height={130} />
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
          <Card variant="list">
            {cards.map((card, index) => {
              const label = formatCardLabel(card.brand, card.last4);
              return (
                <Fragment key={card.id}>
                  {index > 0 && <Divider />}
                  <ListRow
                    icon="card-outline"
                    tone="primary"
                    title={label}
                    trailing={
                      <IconButton
                        icon="trash-outline"
                        label={t('payments.savedCards.deleteCard', { card: label })}
                        onPress={() => savedCards.askToDelete(card)}
                      />
                    }
                  />
                </Fragment>
              );
            })}
          </Card>
          <Text variant="caption" color="textSecondary">
            {t('payments.savedCards.hint')}
          </Text>
        </>
      )}
      {dialog && (
        <Dialog
          visible={dialog.visible}
          onClose={savedCards.closeDialog}
          icon="trash-outline"
          tone="error"
          title={t('payments.savedCards.question', {
            card: formatCardLabel(dialog.card.brand, dialog.card.last4),
          })}
          message={t('payments.savedCards.consequence')}
          action={{
            variant: 'destructive',
            label: t('payments.savedCards.delete'),
            disabled: !isOnline,
            busy: savedCards.isDeleting,
            onPress: () => savedCards.confirmDeletion(dialog.card.id),
          }}
        >
          {isOnline ? (
            savedCards.deletionError && <Notice message={savedCards.deletionError} />
          ) : (
            <Notice tone="neutral" message={t('common.offlineReason')} />
          )}
        </Dialog>
      )}
    </Screen>
  );
}
