import { AGENCY_ROLES, INVITATION_LIFETIME_HOURS, invitationSchema, type AgencyRole } from '@qafila/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet, SubmitButton } from '../../../components';
import { useForm } from '../../../hooks/useForm';
import { useInvitationMutation } from '../hooks/teamQueries';

import { IssuedCodeView } from './IssuedCodeView';
import { RoleField } from './RoleField';

const INITIAL_VALUES: { role: AgencyRole } = { role: 'staff' };

function InvitationForm(): ReactElement {
  const { t } = useTranslation();
  const invitationMutation = useInvitationMutation();
  const form = useForm({
    schema: invitationSchema,
    initialValues: INITIAL_VALUES,
    onSubmit: ({ role }) => invitationMutation.mutateAsync(role),
  });

  if (invitationMutation.data) {
    return (
      <IssuedCodeView
        code={invitationMutation.data.code}
        lifetimeText={t('team.invitation.lifetime', { hours: INVITATION_LIFETIME_HOURS })}
        instructions={t('team.invitation.instructions')}
      />
    );
  }
  return (
    <>
      <RoleField {...form.getFieldProps('role')} roles={AGENCY_ROLES} />
      <SubmitButton form={form} submitLabel={t('team.code.create')} />
    </>
  );
}

export function InviteButton({ variant }: { variant: 'primary' | 'outline' }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button variant={variant} icon="person-add" label={t('team.invitation.title')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={t('team.invitation.title')} onClose={() => setIsOpen(false)}>
          <InvitationForm />
        </Sheet>
      )}
    </>
  );
}
