import type { ReactElement } from 'react';

import type { SectionProps } from '../SectionProps';
import { LatestAnnouncements } from './LatestAnnouncements';
import { TodayProgramme } from './TodayProgramme';

export function TodaySection(props: SectionProps): ReactElement {
  return (
    <>
      <LatestAnnouncements {...props} />
      <TodayProgramme {...props} />
    </>
  );
}
