import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '../../../components';
import { AgencyContact } from '../../Tours/components/AgencyContact';

import type { SectionProps } from './SectionProps';
import { StaffCard } from './StaffCard';

export function StaffSection({ tour, content: { staff } }: SectionProps): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      {staff.length === 0 && (
        <ListGroup>
          <ListRow icon="people" tone="neutral" title={t('trip.staff.empty')} subtitle={t('trip.staff.emptyHint')} />
        </ListGroup>
      )}
      {staff.map((member) => (
        <StaffCard key={member.userId} tourId={tour.id} member={member} />
      ))}
      <AgencyContact tour={tour} />
    </>
  );
}
