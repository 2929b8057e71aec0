import { useQueryClient } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import { useEffect } from 'react';

import { AppText } from '../../../components';
import { buildMemberTour } from '../../../test-utils/factories';
import { renderWithProviders } from '../../../test-utils/renderWithProviders';
import { tripKeys } from '../hooks/tripQueries';
import { useOfflineTours } from '../hooks/useOfflineTours';

function OfflineTourTitles({ memberTours }) {
  const queryClient = useQueryClient();
  useEffect(
    () => void queryClient.setQueryData(tripKeys.memberTours, { tours: memberTours }),
    [memberTours, queryClient],
  );
  return useOfflineTours().map(({ id, title }) => <AppText key={id}>{title}</AppText>);
}

it('includes the last tour after its end, so that its visas and tickets stay on the phone', async () => {
  const tour = buildMemberTour({ startDate: '2020-01-06', endDate: '2020-01-17', status: 'finished', legTimes: [] });

  await renderWithProviders(<OfflineTourTitles memberTours={[tour]} />);

  expect(await screen.findByText(tour.title)).toBeOnTheScreen();
});
