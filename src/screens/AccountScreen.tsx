import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Preferences } from '@/components/account/Preferences';
import { ProfileCard } from '@/components/account/ProfileCard';
import { SignOutRow } from '@/components/account/SignOutRow';
import { ListRow, RowGroup, Screen } from '@/components/ui';
import { useLegalLinks } from '@/hooks/account/useLegalLinks';
import { useGetProfileQuery } from '@/store/api/profileApi';

export function AccountScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openTerms, openPrivacy } = useLegalLinks();
  const { data: profile } = useGetProfileQuery();
  // The tabs exist only while there is a profile, so this covers just the moment of sign-out.
  if (!profile) return null;
  return (
    <Screen variant="tab" title={t('common.tabs.Account')}>
      <ProfileCard profile={profile} />
      <RowGroup>
        {profile.phone === null && (
          <ListRow
            icon="call-outline"
            tone="success"
            title={t('account.addPhone.title')}
            subtitle={t('account.addPhone.reason')}
            onPress={() => navigation.navigate('AddPhone')}
          />
        )}
        <ListRow
          icon="card-outline"
          tone="primary"
          title={t('payments.savedCards.title')}
          onPress={() => navigation.navigate('SavedCards')}
        />
        <ListRow
          icon="bookmark-outline"
          tone="primary"
          title={t('places.saved.title')}
          onPress={() => navigation.navigate('SavedPlaces')}
        />
      </RowGroup>
      <Preferences profile={profile} />
      <RowGroup title={t('account.support')}>
        <ListRow
          icon="help-buoy-outline"
          title={t('help.title')}
          onPress={() => navigation.navigate('Help')}
        />
        <ListRow
          role="link"
          icon="document-text-outline"
          title={t('account.terms')}
          onPress={openTerms}
        />
        <ListRow
          role="link"
          icon="shield-checkmark-outline"
          title={t('account.privacy')}
          onPress={openPrivacy}
        />
      </RowGroup>
      <RowGroup>
        <SignOutRow />
        <ListRow
          icon="trash-outline"
          tone="error"
          titleColor="error"
          title={t('account.deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
    </Screen>
  );
}
