import type { MemberTour } from '@qafila/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, ListGroup, ListRow, SectionHeader } from '../../../../components';

import { DeleteDraftButton } from './DeleteDraftButton';
import { TourStatusButton } from './TourStatusButton';

export function HubAdminSection({ tour }: { tour: MemberTour }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFull = tour.availableSeatCount === 0;

  return (
    <>
      <SectionHeader title={t('manage.hub.admin')} />
      <ListGroup>
        <ListRow
          icon="create"
          title={t('manage.tour.edit')}
          subtitle={t('manage.tour.editHint')}
          onPress={() => navigation.navigate('TourForm', { tour })}
        />
        <ListRow
          icon="copy"
          title={t('drafts.duplicate.title')}
          subtitle={t('drafts.duplicate.hint')}
          onPress={() => navigation.navigate('DuplicateTour', { tour })}
        />
      </ListGroup>
      {tour.status === 'draft' && <DeleteDraftButton tourId={tour.id} />}
      {tour.status === 'published' && <TourStatusButton tour={tour} action="close" />}
      {tour.status === 'closed' && !isFull && <TourStatusButton tour={tour} action="publish" />}
      {tour.status === 'closed' && isFull && <Banner tone="neutral" message={t('manage.hub.fullHint')} />}
    </>
  );
}
