import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  AppText,
  BackButton,
  ConnectionBanner,
  Cover,
  CoverStatusBar,
  getTourCover,
  ListSkeleton,
  QueryBoundary,
  SkeletonBlock,
} from '../../../components';
import { useRefreshControl } from '../../../components/layout/useRefreshControl';
import type { RouteProps } from '../../../navigation/types';
import { SeatsCard } from '../components/SeatsCard';
import { TourDetailFooter } from '../components/TourDetailFooter';
import { TourFacts } from '../components/TourFacts';
import { TourOutline } from '../components/TourOutline';
import { useTourDetailQuery } from '../hooks/tourQueries';

export function TourDetailScreen({ route }: RouteProps<'TourDetail'>): ReactElement {
  const insets = useSafeAreaInsets();
  const tourQuery = useTourDetailQuery(route.params.tourId);
  const refreshControl = useRefreshControl(tourQuery.refetch);
  const cover = <Cover name={getTourCover(route.params.tourId)} className="mb-3.5 h-60" />;

  const skeleton = (
    <>
      {cover}
      <ListSkeleton rowCount={4}>
        <SkeletonBlock className="h-8 w-2/3 rounded-full" />
        <SkeletonBlock className="h-4 w-4/5 rounded-full" />
      </ListSkeleton>
    </>
  );

  return (
    <View className="flex-1 bg-background">
      <QueryBoundary query={tourQuery} skeleton={skeleton} errorHeader={cover}>
        {(tour) => (
          <>
            <ScrollView refreshControl={refreshControl}>
              {cover}
              <ConnectionBanner />
              <View className="gap-3.5 px-5 pb-5">
                <View className="gap-1.5">
                  <AppText role="heading" variant="title">
                    {tour.title}
                  </AppText>
                  <TourFacts tour={tour} />
                </View>
                <SeatsCard tour={tour} />
                {tour.description ? (
                  <AppText color="textMuted" direction="auto">
                    {tour.description}
                  </AppText>
                ) : null}
                <TourOutline tour={tour} />
              </View>
            </ScrollView>
            <TourDetailFooter tour={tour} />
          </>
        )}
      </QueryBoundary>
      <CoverStatusBar />
      <View className="absolute start-5" style={{ top: insets.top + 8 }}>
        <BackButton />
      </View>
    </View>
  );
}
