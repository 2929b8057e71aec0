import { Stack } from '../../navigation/Stack';

import { MyRequestsScreen } from './screens/MyRequestsScreen';
import { RequestsReviewScreen } from './screens/RequestsReviewScreen';

export const requestsRoutes = (
  <>
    <Stack.Screen name="MyRequests" component={MyRequestsScreen} />
    <Stack.Screen name="RequestsReview" component={RequestsReviewScreen} />
  </>
);
