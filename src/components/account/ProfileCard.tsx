import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Button, Card, IconButton, Sheet, Text } from '@/components/ui';
import { COMPACT_FONT_SCALE } from '@/constants/theme';
import { formatPhoneNumber } from '@/features/auth/phoneNumber';
import { useNameForm } from '@/hooks/account/useNameForm';
import type { Profile } from '@/store/api/generated';

import { NameField } from './NameField';

export function ProfileCard({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const closeEditor = () => setIsEditing(false);
  return (
    <>
      <Card style={styles.card}>
        <Avatar name={profile.fullName} tone="primary" />
        <View style={styles.text}>
          <Text variant="subtitle" numberOfLines={2} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {profile.fullName}
          </Text>
          {profile.phone && (
            <Text
              variant="caption"
              color="textSecondary"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {formatPhoneNumber(profile.phone)}
            </Text>
          )}
        </View>
        <IconButton
          icon="create-outline"
          variant="muted"
          label={t('account.name.edit')}
          onPress={() => setIsEditing(true)}
        />
      </Card>
      <Sheet visible={isEditing} onClose={closeEditor} title={t('account.name.edit')}>
        <NameEditor fullName={profile.fullName} onSaved={closeEditor} />
      </Sheet>
    </>
  );
}

/** Owns the text: props reach a sheet's content one render late, which would move the caret. */
function NameEditor({ fullName, onSaved }: { fullName: string; onSaved: () => void }) {
  const { t } = useTranslation();
  const form = useNameForm(fullName, onSaved);
  return (
    <>
      <NameField form={form} />
      <Button label={t('common.save')} busy={form.isSaving} onPress={form.submitName} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
});
