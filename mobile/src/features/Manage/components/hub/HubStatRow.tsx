import { clsx } from 'clsx';
import type { PropsWithChildren, ReactElement } from 'react';

import { HeroCard } from '../../../../components';
import { useIsStackedLayout } from '../../../../hooks/useIsStackedLayout';

/** The statistics shrink to stay on one row, except at large text. */
export function HubStatRow({ children }: PropsWithChildren): ReactElement {
  const isStacked = useIsStackedLayout();
  return (
    <HeroCard className={clsx('flex-row justify-between gap-x-3 gap-y-2 px-5 py-[18px]', isStacked && 'flex-wrap')}>
      {children}
    </HeroCard>
  );
}
