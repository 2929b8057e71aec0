import { Stack } from '../../navigation/Stack';

import { TourDetailScreen } from './screens/TourDetailScreen';

export const toursRoutes = <Stack.Screen name="TourDetail" component={TourDetailScreen} />;
