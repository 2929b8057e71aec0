import { Stack } from '../../navigation/Stack';

import { ChatImageScreen } from './screens/ChatImageScreen';
import { NewChatScreen } from './screens/NewChatScreen';
import { ThreadScreen } from './screens/ThreadScreen';

export const chatRoutes = (
  <>
    <Stack.Screen name="Thread" component={ThreadScreen} />
    <Stack.Screen name="NewChat" component={NewChatScreen} />
    <Stack.Screen name="ChatImage" component={ChatImageScreen} options={{ animation: 'fade' }} />
  </>
);
