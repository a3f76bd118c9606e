import { useTranslation } from 'react-i18next';

import { Notice, TextField } from '@/components/ui';
import { MAX_NAME_LENGTH } from '@/constants/textLimits';
import type { useNameForm } from '@/hooks/account/useNameForm';

export function NameField({ form }: { form: ReturnType<typeof useNameForm> }) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        label={t('account.name.label')}
        icon="person-outline"
        hint={t('account.name.hint')}
        error={form.fieldError}
        value={form.name}
        onChangeText={form.setName}
        onSubmitEditing={form.submitName}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        returnKeyType="done"
      />
      {form.errorMessage && <Notice message={form.errorMessage} />}
    </>
  );
}
