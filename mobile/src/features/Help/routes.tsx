import { Stack } from '../../navigation/Stack';

import { HelpScreen } from './screens/HelpScreen';
import { ShowDriverScreen } from './screens/ShowDriverScreen';

export const helpRoutes = (
  <>
    <Stack.Screen name="Help" component={HelpScreen} />
    <Stack.Screen name="ShowDriver" component={ShowDriverScreen} />
  </>
);
