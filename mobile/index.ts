import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './src/App';
import { createNativeServices } from './src/services/device/createNativeServices';
import { registerHeadlessPings } from './src/services/location/backgroundPings';

void preventAutoHideAsync();

const services = createNativeServices();
registerHeadlessPings(services);

registerRootComponent(() => createElement(App, { services }));
