import type { FakeDevice } from '@qafila/dev/fakes/createFakeDevice';
import type { User } from '@qafila/domain';
import { render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppProviders } from '../context/AppProviders';
import { SessionProvider } from '../context/SessionContext';
import { NavigationRoot } from '../navigation/NavigationRoot';
import { Stack } from '../navigation/Stack';

import { createTestDevice } from './createTestDevice';
import { buildUser } from './factories';

/** Renders `element` as the only screen of a signed-in, offline phone. */
export async function renderWithProviders(element: ReactElement, options: { device?: FakeDevice; user?: User } = {}) {
  const device = options.device ?? (await createTestDevice());
  const route = <Stack.Screen name="Tabs">{() => <View testID="screen">{element}</View>}</Stack.Screen>;
  render(
    <AppProviders services={device.services}>
      <SessionProvider user={options.user ?? buildUser()}>
        <NavigationRoot routes={route} />
      </SessionProvider>
    </AppProviders>,
  );
  await screen.findByTestId('screen', { includeHiddenElements: true });
  return { device };
}
