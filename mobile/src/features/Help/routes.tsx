import { HelpScreen } from './screens/HelpScreen';
import { ShowDriverScreen } from './screens/ShowDriverScreen';
import { Stack } from '../../navigation/Stack';

export const helpRoutes = (
  <>
    <Stack.Screen name="Help" component={HelpScreen} />
    <Stack.Screen name="ShowDriver" component={ShowDriverScreen} />
  </>
);
