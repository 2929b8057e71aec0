import {
  isReadyToTravel,
  isRequirementMet,
  matchesSearchText,
  TRAVEL_REQUIREMENTS,
  type TravellerReadiness,
} from '@qafila/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Chip,
  ChipRow,
  EmptyState,
  NoSearchResults,
  QueryBoundary,
  Screen,
  ScreenList,
  SearchField,
} from '../../../components';
import type { RouteProps } from '../../../navigation/types';
import { joinDetails } from '../../../utils/joinDetails';
import { useMemberTourQuery } from '../../Trip/hooks/tripQueries';
import { ReadinessCard } from '../components/staff/ReadinessCard';
import { useReadinessQuery } from '../hooks/documentQueries';
import { useSharedFilesQuery } from '../hooks/sharedFileQueries';

const FILTERS = ['notReady', ...TRAVEL_REQUIREMENTS, 'all'] as const;

type ReadinessFilter = (typeof FILTERS)[number];

/** A requirement as the filter selects the travellers who lack it. */
function filterTravellers(
  travellers: TravellerReadiness[],
  filter: ReadinessFilter,
  searchText: string,
): TravellerReadiness[] {
  return travellers.filter((traveller) => {
    if (!matchesSearchText(joinDetails(traveller.fullName, traveller.accountHolderName), searchText)) return false;
    if (filter === 'all') return true;
    return filter === 'notReady' ? !isReadyToTravel(traveller) : !isRequirementMet(traveller, filter);
  });
}

export function ReadinessScreen({ route }: RouteProps<'Readiness'>): ReactElement {
  const { tourId } = route.params;
  const { t } = useTranslation();
  const tour = useMemberTourQuery(tourId).data;
  const query = useReadinessQuery(tourId);
  const { data: sharedFiles = [] } = useSharedFilesQuery(tourId);
  const [selectedFilter, setSelectedFilter] = useState<ReadinessFilter>('notReady');
  const [searchText, setSearchText] = useState('');
  const emptyReason = query.data?.length ? 'complete' : 'noTravellers';

  return (
    <Screen title={t('documents.readiness.title')} subtitle={tour?.title}>
      <QueryBoundary query={query}>
        {(travellers) => (
          <ScreenList
            data={filterTravellers(travellers, selectedFilter, searchText)}
            keyExtractor={(traveller) => traveller.id}
            renderItem={({ item }) => <ReadinessCard traveller={item} sharedFiles={sharedFiles} />}
            onRefresh={query.refetch}
            header={
              travellers.length > 0 && (
                <>
                  <SearchField value={searchText} onChange={setSearchText} />
                  <ChipRow>
                    {FILTERS.map((filter) => (
                      <Chip
                        key={filter}
                        label={`${t(`documents.readiness.filter.${filter}`)} ${filterTravellers(travellers, filter, searchText).length}`}
                        isSelected={filter === selectedFilter}
                        onPress={() => setSelectedFilter(filter)}
                      />
                    ))}
                  </ChipRow>
                </>
              )
            }
            emptyState={
              searchText ? (
                <NoSearchResults />
              ) : (
                <EmptyState
                  icon={emptyReason === 'complete' ? 'checkmark-done' : 'people'}
                  title={t(`documents.readiness.${emptyReason}.title`)}
                  message={t(`documents.readiness.${emptyReason}.message`)}
                />
              )
            }
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
