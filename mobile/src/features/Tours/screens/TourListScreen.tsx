import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, EmptyState, QueryBoundary, ScreenList, TabScreen } from '../../../components';
import { MyRequestsLink } from '../../Requests/components/MyRequestsLink';
import { TourCard } from '../components/TourCard';
import { TourFilterBar } from '../components/TourFilterBar';
import { TourListSkeleton } from '../components/TourListSkeleton';
import { EMPTY_TOUR_FILTER, isFilterActive, useTourListQuery, useTourListRefresh } from '../hooks/tourQueries';

export function TourListScreen(): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(EMPTY_TOUR_FILTER);
  const toursQuery = useTourListQuery(filter);

  const refreshTours = useTourListRefresh();
  const loadNextPage = (): void => void toursQuery.fetchNextPage({ cancelRefetch: false });

  const emptyState = isFilterActive(filter) ? (
    <EmptyState
      icon="search"
      title={t('tours.noMatch.title')}
      message={t('tours.noMatch.message')}
      action={{ label: t('tours.noMatch.action'), onPress: () => setFilter(EMPTY_TOUR_FILTER) }}
    />
  ) : (
    <EmptyState
      cover="makkahDay"
      title={t('tours.empty.title')}
      message={t('tours.empty.message')}
      action={{ label: t('tours.empty.action'), onPress: refreshTours }}
    />
  );

  return (
    <TabScreen title={t('tours.title')}>
      <View className="gap-3 px-5 pb-3">
        <MyRequestsLink />
        <TourFilterBar filter={filter} onChange={setFilter} />
      </View>
      <QueryBoundary query={toursQuery} skeleton={<TourListSkeleton />}>
        {(tours) => (
          <ScreenList
            data={tours}
            keyExtractor={(tour) => tour.id}
            renderItem={({ item }) => <TourCard tour={item} />}
            emptyState={emptyState}
            onRefresh={refreshTours}
            onEndReached={toursQuery.hasNextPage ? loadNextPage : undefined}
            ListFooterComponent={
              toursQuery.hasNextPage ? (
                <Button
                  variant="text"
                  label={t('tours.showMore')}
                  isLoading={toursQuery.isFetchingNextPage}
                  onPress={loadNextPage}
                />
              ) : null
            }
          />
        )}
      </QueryBoundary>
    </TabScreen>
  );
}
