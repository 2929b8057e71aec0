import { accountDeletionSchema } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, FormScreen, ListGroup, ListRow, PasswordField } from '../../../components';
import { useForm } from '../../../hooks/useForm';
import { useDeleteAccountMutation } from '../hooks/accountQueries';

const CONSEQUENCES = [
  { name: 'data', icon: 'id-card' },
  { name: 'seats', icon: 'airplane' },
  { name: 'messages', icon: 'chatbubbles' },
] as const;

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    schema: accountDeletionSchema,
    initialValues: { password: '' },
    onSubmit: useDeleteAccountMutation().mutateAsync,
  });

  return (
    <FormScreen
      title={t('account.deletion.title')}
      form={form}
      submitLabel={t('account.deletion.submit')}
      isDestructive
    >
      <Banner tone="warning" message={t('account.deletion.warning')} />
      <ListGroup>
        {CONSEQUENCES.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            tone="neutral"
            title={t(`account.deletion.${name}.title`)}
            subtitle={t(`account.deletion.${name}.hint`)}
          />
        ))}
      </ListGroup>
      <PasswordField
        {...form.getFieldProps('password')}
        label={t('auth.password')}
        hint={t('account.deletion.passwordHint')}
      />
    </FormScreen>
  );
}
