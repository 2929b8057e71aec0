import { TourDetailScreen } from './screens/TourDetailScreen';
import { Stack } from '../../navigation/Stack';

export const toursRoutes = <Stack.Screen name="TourDetail" component={TourDetailScreen} />;
