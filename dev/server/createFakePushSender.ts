import type { PushSender } from '@qafila/server/src/push/PushSender';

import type { DeliveredPush } from '../fakes/DeliveredPush';

export interface FakePushSender extends PushSender {
  deliveredPushes: DeliveredPush[];
}

export function createFakePushSender(onDelivery?: (push: DeliveredPush) => void): FakePushSender {
  const deliveredPushes: DeliveredPush[] = [];
  return {
    deliveredPushes,
    async send(tokens, title, body, route) {
      for (const { token } of tokens) {
        const push = { token, title, body, route };
        deliveredPushes.push(push);
        onDelivery?.(push);
      }
      return { invalidTokens: [], retryTokens: [] };
    },
  };
}
