import { getTourClock } from '@qafila/domain';
import { useEffect, useRef, type ComponentType, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';

import { ListSkeleton, QueryBoundary, ScreenScrollView, SkeletonBlock } from '../../../components';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useAppSelector } from '../../../store/hooks';
import { Viewport } from '../../Receipts/components/Viewport';
import { useTripQuery } from '../hooks/tripQueries';
import type { TripSection } from '../routeParams';

import { CompactHero } from './hero/CompactHero';
import { FullHero } from './hero/FullHero';
import { HotelSection } from './hotel/HotelSection';
import { PrayersSection } from './PrayersSection';
import type { SectionProps } from './SectionProps';
import { SectionTabs } from './SectionTabs';
import { StaffSection } from './StaffSection';
import { TodaySection } from './today/TodaySection';
import { TransportSection } from './transport/TransportSection';

const SECTION_COMPONENTS: Record<TripSection, ComponentType<SectionProps>> = {
  today: TodaySection,
  hotel: HotelSection,
  transport: TransportSection,
  prayers: PrayersSection,
  staff: StaffSection,
};

const skeleton = (
  <ListSkeleton rowCount={4}>
    <SkeletonBlock className="h-40 rounded-hero" />
    <SkeletonBlock className="h-8 rounded-full" />
  </ListSkeleton>
);

interface ActiveTourProps {
  tourId: string;
  section: TripSection;
  onSelectSection: (section: TripSection) => void;
}

export function ActiveTour({ tourId, section, onSelectSection }: ActiveTourProps): ReactElement {
  const now = useCurrentTime();
  const tripQuery = useTripQuery(tourId);
  const selection = useAppSelector((state) => state.tourSelection);
  const scrollViewRef = useRef<ScrollView>(null);
  const Hero = section === 'today' ? FullHero : CompactHero;
  const Section = SECTION_COMPONENTS[section];

  // A tapped push selects the tour again, and its announcement is at the top.
  useEffect(() => scrollViewRef.current?.scrollTo({ y: 0, animated: false }), [selection, section]);

  return (
    <QueryBoundary query={tripQuery} skeleton={skeleton}>
      {(trip) => {
        const sectionProps = { ...trip, now, clock: getTourClock(trip.tour, now) };
        return (
          <Viewport>
            <ScreenScrollView ref={scrollViewRef} onRefresh={tripQuery.refetch}>
              <Hero {...sectionProps} />
              <SectionTabs selectedSection={section} onSelect={onSelectSection} />
              <Section key={tourId} {...sectionProps} />
            </ScreenScrollView>
          </Viewport>
        );
      }}
    </QueryBoundary>
  );
}
