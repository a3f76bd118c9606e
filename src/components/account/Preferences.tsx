import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { ListRow, Notice, RowGroup, Sheet, SwitchRow } from '@/components/ui';
import { useChangeLanguage } from '@/hooks/account/useChangeLanguage';
import { useNotificationSetting } from '@/hooks/account/useNotificationSetting';
import { useDisabledReason } from '@/hooks/app/useDisabledReason';
import { useLanguage } from '@/i18n/useLanguage';
import type { Profile } from '@/store/api/generated';

import { LanguageChoice } from './LanguageChoice';

export function Preferences({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const disabledReason = useDisabledReason();
  const changeLanguage = useChangeLanguage();
  const notifications = useNotificationSetting(profile);
  const [isChoosingLanguage, setIsChoosingLanguage] = useState(false);
  return (
    <>
      <RowGroup title={t('account.preferences')}>
        <ListRow
          icon="globe-outline"
          title={t('account.language')}
          subtitle={t(`account.languageNames.${language}`)}
          onPress={() => setIsChoosingLanguage(true)}
        />
        <SwitchRow
          icon="notifications-outline"
          title={t('account.notifications.title')}
          subtitle={disabledReason ?? t('account.notifications.subtitle')}
          value={notifications.isEnabled}
          onChange={notifications.setEnabled}
          disabled={disabledReason !== undefined}
        />
      </RowGroup>
      {notifications.isBlockedBySystem && (
        <Notice
          tone="warning"
          icon="notifications-off"
          message={t('account.notifications.denied')}
          action={{ label: t('common.openSettings'), onPress: () => Linking.openSettings() }}
        />
      )}
      <Sheet
        visible={isChoosingLanguage}
        onClose={() => setIsChoosingLanguage(false)}
        title={t('account.language')}
      >
        <LanguageChoice
          onChange={(newLanguage) => {
            changeLanguage(newLanguage);
            setIsChoosingLanguage(false);
          }}
        />
      </Sheet>
    </>
  );
}
