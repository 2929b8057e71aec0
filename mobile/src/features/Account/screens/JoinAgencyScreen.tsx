import { invitationRedemptionSchema } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Cover, FormScreen } from '../../../components';
import { useForm } from '../../../hooks/useForm';
import type { RouteProps } from '../../../navigation/types';
import { CodeField } from '../../Auth/components/CodeField';
import { MissingPhoneBanner } from '../components/MissingPhoneBanner';
import { useRedeemInvitationMutation } from '../hooks/accountQueries';

export function JoinAgencyScreen({ navigation }: RouteProps<'JoinAgency'>): ReactElement {
  const { t } = useTranslation();
  const redeemMutation = useRedeemInvitationMutation();
  const form = useForm({
    schema: invitationRedemptionSchema,
    initialValues: { code: '' },
    onSubmit: ({ code }) => redeemMutation.mutateAsync(code),
  });

  return (
    <FormScreen
      title={t('account.join.title')}
      form={form}
      submitLabel={t('account.join.submit')}
      onSaved={() => navigation.popTo('Tabs', { screen: 'Tours' })}
    >
      <Cover name="makkahDawn" className="h-44 rounded-hero" />
      <AppText color="textMuted">{t('account.join.message')}</AppText>
      <MissingPhoneBanner />
      <CodeField
        {...form.getFieldProps('code')}
        label={t('account.join.code')}
        returnKeyType="go"
        onSubmitEditing={form.submitForm}
      />
    </FormScreen>
  );
}
