import { Stack } from '../../navigation/Stack';

import { RollCallScreen } from './screens/RollCallScreen';
import { RollCallsScreen } from './screens/RollCallsScreen';

export const rollCallRoutes = (
  <>
    <Stack.Screen name="RollCalls" component={RollCallsScreen} />
    <Stack.Screen name="RollCall" component={RollCallScreen} />
  </>
);
