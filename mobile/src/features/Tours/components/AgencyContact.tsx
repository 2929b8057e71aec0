import type { Tour } from '@qafila/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CallButton, ListGroup, ListRow, SectionHeader } from '../../../components';
import { useFormatters } from '../../../i18n/useFormatters';

export function AgencyContact({ tour }: { tour: Tour }): ReactElement {
  const { t } = useTranslation();
  const { formatPhone } = useFormatters();
  return (
    <>
      <SectionHeader title={t('tours.agency')} />
      <ListGroup>
        <ListRow
          icon="business"
          title={tour.agencyName}
          subtitle={formatPhone(tour.agencyPhone)}
          trailing={<CallButton name={tour.agencyName} phone={tour.agencyPhone} />}
        />
      </ListGroup>
    </>
  );
}
