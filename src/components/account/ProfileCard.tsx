import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Button, Card, IconButton, Sheet, Text } from '@/components/ui';
import { colors, radii } from '@/constants/theme';
import { formatPhoneNumber } from '@/features/auth/phoneNumber';
import { useNameForm } from '@/hooks/account/useNameForm';
import type { Profile } from '@/store/api/generated';

import { NameField } from './NameField';

export function ProfileCard({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const closeEditor = () => setIsEditing(false);
  const form = useNameForm(profile.fullName, closeEditor);
  return (
    <>
      <Card variant="tinted" style={styles.card}>
        <View style={styles.ring}>
          <Avatar name={profile.fullName} tone="primary" />
        </View>
        <View style={styles.text}>
          <Text variant="subtitle" numberOfLines={2}>
            {profile.fullName}
          </Text>
          {profile.phone && (
            <Text variant="caption" color="textSecondary">
              {formatPhoneNumber(profile.phone)}
            </Text>
          )}
        </View>
        <IconButton
          icon="pencil"
          label={t('account.name.edit')}
          onPress={() => setIsEditing(true)}
          style={styles.edit}
        />
      </Card>
      <Sheet visible={isEditing} onClose={closeEditor} title={t('account.name.edit')}>
        <NameField form={form} />
        <Button label={t('common.save')} busy={form.isSaving} onPress={form.submit} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  ring: { padding: 3, borderRadius: radii.card + 2, backgroundColor: colors.surface },
  text: { flex: 1 },
  edit: { backgroundColor: colors.surface },
});
