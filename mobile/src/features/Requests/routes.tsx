import { MyRequestsScreen } from './screens/MyRequestsScreen';
import { RequestsReviewScreen } from './screens/RequestsReviewScreen';
import { Stack } from '../../navigation/Stack';

export const requestsRoutes = (
  <>
    <Stack.Screen name="MyRequests" component={MyRequestsScreen} />
    <Stack.Screen name="RequestsReview" component={RequestsReviewScreen} />
  </>
);
