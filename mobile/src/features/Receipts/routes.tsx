import { SeenByScreen } from './screens/SeenByScreen';
import { Stack } from '../../navigation/Stack';

export const receiptsRoutes = <Stack.Screen name="SeenBy" component={SeenByScreen} />;
