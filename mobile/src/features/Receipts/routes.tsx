import { Stack } from '../../navigation/Stack';

import { SeenByScreen } from './screens/SeenByScreen';

export const receiptsRoutes = <Stack.Screen name="SeenBy" component={SeenByScreen} />;
