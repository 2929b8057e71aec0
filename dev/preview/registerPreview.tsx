import { registerRootComponent } from 'expo';
import { Suspense, use, type ReactElement } from 'react';

import { createPreviewPhone, type PreviewHost, type PreviewPhone } from './createPreviewPhone';
import { Preview } from './Preview';

function LoadedPreview({ pendingPhone }: { pendingPhone: Promise<PreviewPhone> }): ReactElement {
  return <Preview phone={use(pendingPhone)} />;
}

export function registerPreview(host: PreviewHost): void {
  const pendingPhone = createPreviewPhone(host);
  registerRootComponent(() => (
    <Suspense>
      <LoadedPreview pendingPhone={pendingPhone} />
    </Suspense>
  ));
}
