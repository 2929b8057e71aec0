import { STAFF_ROLES, staffAssignmentSchema, type TourStaff } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DestructiveButton, ListGroup, Sheet, SheetForm, SwitchRow } from '../../../components';
import { useForm } from '../../../hooks/useForm';
import { useAssignStaffMutation, useUnassignStaffMutation } from '../hooks/staffMutations';
import { useAgencyMembersQuery } from '../hooks/teamQueries';

import { RoleField } from './RoleField';

export interface AssignmentPrompt {
  /** The current assignment, or the defaults of a new one. */
  staff: TourStaff;
  isAssigned: boolean;
}

interface AssignmentSheetProps extends AssignmentPrompt {
  tourId: string;
  onClose: () => void;
}

function AssignmentForm({ tourId, staff, isAssigned, onClose }: AssignmentSheetProps): ReactElement {
  const { t } = useTranslation();
  const { data: members = [] } = useAgencyMembersQuery();
  const isAdmin = members.some(({ id, role }) => id === staff.userId && role === 'admin');
  const unassignMutation = useUnassignStaffMutation(tourId, staff.userId);
  const form = useForm({
    schema: staffAssignmentSchema,
    initialValues: { staffRole: staff.staffRole, canReviewDocs: staff.canReviewDocs },
    onSubmit: useAssignStaffMutation(tourId, staff.userId).mutateAsync,
  });

  return (
    <>
      <SheetForm
        form={form}
        submitLabel={isAssigned ? t('common.save') : t('team.staff.assign')}
        disabledReason={staff.phone ? null : t('errors.STAFF_PHONE_REQUIRED')}
      >
        <RoleField {...form.getFieldProps('staffRole')} roles={STAFF_ROLES} />
        <ListGroup>
          <SwitchRow
            {...form.getFieldProps('canReviewDocs')}
            value={isAdmin || form.values.canReviewDocs}
            isDisabled={isAdmin}
            icon="id-card"
            title={t('team.staff.reviewsDocuments')}
            subtitle={isAdmin ? t('team.staff.adminDocumentsHint') : t('team.staff.documentsHint')}
          />
        </ListGroup>
      </SheetForm>
      {isAssigned && (
        <DestructiveButton
          icon="person-remove"
          label={t('team.unassign.action')}
          confirmation={{
            title: t('team.removal.title', { name: staff.fullName }),
            message: t('team.unassign.message'),
          }}
          isLoading={unassignMutation.isPending}
          onConfirm={() => unassignMutation.mutate(undefined, onClose)}
        />
      )}
    </>
  );
}

export function AssignmentSheet(props: AssignmentSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={props.staff.fullName} subtitle={t('team.staff.role')} onClose={props.onClose}>
      <AssignmentForm {...props} />
    </Sheet>
  );
}
