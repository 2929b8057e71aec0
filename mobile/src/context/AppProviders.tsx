import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider as StoreProvider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';

import { LocaleProvider } from '../i18n/LocaleProvider';
import type { DeviceServices } from '../services/device/DeviceServices';
import { createAppStore } from '../store/createAppStore';
import { ThemeProvider } from '../theme/ThemeProvider';

import { ConfirmProvider } from './ConfirmContext';
import { ServicesContext } from './ServicesContext';
import { ToastProvider } from './ToastContext';

/** The providers that need no signed-in user. Paper's provider, inside ThemeProvider, supplies the safe area. */
export function AppProviders({ services, children }: PropsWithChildren<{ services: DeviceServices }>): ReactElement {
  const [{ store, persistor }] = useState(() => createAppStore(services.keyValueStorage));

  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <PersistGate persistor={persistor}>
          <LocaleProvider persistor={persistor}>
            <GestureHandlerRootView>
              <KeyboardProvider>
                <ThemeProvider>
                  <ToastProvider>
                    <ConfirmProvider>{children}</ConfirmProvider>
                  </ToastProvider>
                </ThemeProvider>
              </KeyboardProvider>
            </GestureHandlerRootView>
          </LocaleProvider>
        </PersistGate>
      </StoreProvider>
    </ServicesContext>
  );
}
