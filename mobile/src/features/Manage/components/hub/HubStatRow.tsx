import type { PropsWithChildren, ReactElement } from 'react';

import { HeroCard } from '../../../../components';

export function HubStatRow({ children }: PropsWithChildren): ReactElement {
  return <HeroCard className="flex-row flex-wrap gap-x-4 gap-y-2 px-5 py-[18px]">{children}</HeroCard>;
}
