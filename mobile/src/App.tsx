import './theme/global.css';

import { useFonts } from 'expo-font';
import type { ReactElement } from 'react';

import { AppProviders } from './context/AppProviders';
import { usePendingRevocations } from './features/Auth/hooks/usePendingRevocations';
import { ErrorBoundary } from './features/Recovery/components/ErrorBoundary';
import { RootNavigator } from './navigation/RootNavigator';
import type { DeviceServices } from './services/device/DeviceServices';
import { FONT_ASSETS } from './theme/fontAssets';

export function App({ services }: { services: DeviceServices }): ReactElement {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  usePendingRevocations(services);

  return (
    <AppProviders services={services}>
      <ErrorBoundary crashReporter={services.crashReporter}>
        {(areFontsLoaded || fontError) && <RootNavigator />}
      </ErrorBoundary>
    </AppProviders>
  );
}
