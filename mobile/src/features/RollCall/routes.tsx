import { RollCallScreen } from './screens/RollCallScreen';
import { RollCallsScreen } from './screens/RollCallsScreen';
import { Stack } from '../../navigation/Stack';

export const rollCallRoutes = (
  <>
    <Stack.Screen name="RollCalls" component={RollCallsScreen} />
    <Stack.Screen name="RollCall" component={RollCallScreen} />
  </>
);
