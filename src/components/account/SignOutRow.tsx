import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog, ListRow } from '@/components/ui';
import { useSignOut } from '@/hooks/account/useSignOut';

export function SignOutRow() {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        icon="log-out-outline"
        title={t('account.signOut')}
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      <Dialog
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
        icon="log-out-outline"
        title={t('account.signOutTitle')}
        message={t('account.signOutMessage')}
        action={{ label: t('account.signOut'), onPress: signOut }}
      />
    </>
  );
}
