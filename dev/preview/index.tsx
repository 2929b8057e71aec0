import '@expo/metro-runtime';
import './preview.css';

import { registerRootComponent } from 'expo';
import { Suspense, use, type ReactElement } from 'react';

import { createPreviewPhone } from './createPreviewPhone';
import { Preview } from './Preview';

const pendingPhone = createPreviewPhone();

function LoadedPreview(): ReactElement {
  return <Preview phone={use(pendingPhone)} />;
}

registerRootComponent(() => (
  <Suspense>
    <LoadedPreview />
  </Suspense>
));
