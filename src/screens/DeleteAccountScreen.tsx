import { useTranslation } from 'react-i18next';

import { DeletionSteps } from '@/components/account/DeletionSteps';
import { Button, Dialog, ListRow, Notice, RowGroup, Screen, Text } from '@/components/ui';
import { useAccountDeletion } from '@/hooks/account/useAccountDeletion';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const deletion = useAccountDeletion();
  return (
    <Screen
      title={t('account.deletion.title')}
      footerNote={deletion.disabledReason}
      footer={
        <Button
          variant="destructive"
          label={t('account.deletion.start')}
          busy={deletion.isChecking}
          disabled={deletion.disabledReason !== undefined}
          onPress={() => deletion.setIsConfirming(true)}
        />
      }
    >
      <Text color="textSecondary">{t('account.deletion.introduction')}</Text>
      {deletion.errorMessage && <Notice message={deletion.errorMessage} />}
      {deletion.blockers && <DeletionSteps blockers={deletion.blockers} />}
      <RowGroup title={t('account.deletion.removedHeading')}>
        <ListRow icon="person-outline" tone="error" title={t('account.deletion.identity')} />
        <ListRow icon="card-outline" tone="error" title={t('payments.savedCards.title')} />
        <ListRow icon="location-outline" tone="error" title={t('account.deletion.places')} />
        <ListRow icon="chatbubbles-outline" tone="error" title={t('account.deletion.content')} />
      </RowGroup>
      <RowGroup title={t('account.deletion.keptHeading')}>
        <ListRow
          icon="receipt-outline"
          title={t('account.deletion.receipts')}
          subtitle={t('account.deletion.receiptsHint')}
        />
      </RowGroup>
      <Dialog
        visible={deletion.isConfirming}
        onClose={() => deletion.setIsConfirming(false)}
        icon="trash-outline"
        tone="error"
        title={t('account.deletion.confirmTitle')}
        message={t('account.deletion.confirmMessage')}
        closeLabel={t('account.deletion.keep')}
        action={{
          variant: 'destructive',
          label: t('account.deletion.confirm'),
          busy: deletion.isDeleting,
          onPress: deletion.confirmDeletion,
        }}
      />
    </Screen>
  );
}
