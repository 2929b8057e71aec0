import type { ReactElement } from 'react';

import { HelpAlertBanners } from '../../../Help/components/HelpAlertBanners';
import type { SectionProps } from '../SectionProps';

import { LatestAnnouncements } from './LatestAnnouncements';
import { StaffShortcuts } from './StaffShortcuts';
import { TodayProgramme } from './TodayProgramme';
import { WelcomeHomeCard } from './WelcomeHomeCard';

export function TodaySection(props: SectionProps): ReactElement {
  return (
    <>
      <HelpAlertBanners now={props.now} />
      <WelcomeHomeCard {...props} />
      <StaffShortcuts tour={props.tour} />
      <LatestAnnouncements {...props} />
      <TodayProgramme {...props} />
    </>
  );
}
