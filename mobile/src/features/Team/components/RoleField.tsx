import type { AgencyRole, StaffRole } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionList } from '../../../components/sheets/OptionList';
import type { FieldProps } from '../../../hooks/useForm';

type Role = AgencyRole | StaffRole;

export function RoleField<Value extends Role>({
  roles,
  value,
  onChange,
}: FieldProps<Value> & { roles: readonly Value[] }): ReactElement {
  const { t } = useTranslation();

  function describeRole(role: Role): { label: string; description: string } {
    return { label: t(`common.role.${role}`), description: t(`team.roleHint.${role}`) };
  }

  const options = roles.map((role) => ({ value: role, ...describeRole(role) }));
  return <OptionList options={options} selectedValue={value} onSelect={onChange} />;
}
