import { AccountScreen } from './screens/AccountScreen';
import { Stack } from '../../navigation/Stack';

export const accountRoutes = <Stack.Screen name="Account" component={AccountScreen} />;
