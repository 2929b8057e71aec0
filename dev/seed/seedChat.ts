import { readFile } from 'node:fs/promises';

import type { Conversation } from '@qafila/domain';

import {
  assertSuccess,
  createMessage,
  getDirectConversation,
  getGroupConversation,
  uploadFile,
  type MessageFields,
  type TestUser,
} from '../testing';

import { MINUTES_PER_DAY, type SeedContext, type SeededTour } from './SeedContext';

const IMAGE_URL = new URL('../../mobile/assets/images/makkah-dawn.webp', import.meta.url);

type MessagePlan = [minutesAgo: number, sender: TestUser, text: string, fields?: MessageFields];

/** Each sender has read the conversation up to their own last message. */
async function seedMessages(context: SeedContext, conversation: Conversation, plans: MessagePlan[]): Promise<void> {
  for (const [minutesAgo, sender, text, fields] of plans) {
    context.setMinutesAgo(minutesAgo);
    const { sequence } = await createMessage(sender, conversation, { text, ...fields });
    await assertSuccess(sender.put(`/conversations/${conversation.id}/read-marker`, { sequence }));
  }
}

export async function seedChat(context: SeedContext, { tour, pilgrims }: SeededTour): Promise<void> {
  const { leader, guide, pilgrim } = context.users;
  const [, omar = pilgrim, fatma = pilgrim, hasan = pilgrim] = pilgrims;
  const imageKey = await uploadFile(guide, await readFile(IMAGE_URL));

  await seedMessages(context, await getGroupConversation(leader, tour), [
    [2 * MINUTES_PER_DAY, leader, 'Welcome to Makkah, everyone. Rest now; we go for umrah together after Isha.'],
    [2 * MINUTES_PER_DAY - 4, fatma, 'Allah kabul etsin, hepimize hayırlı olsun.'],
    [MINUTES_PER_DAY + 20, hasan, 'Has anyone found a pair of brown glasses? I left them at breakfast.'],
    [MINUTES_PER_DAY + 12, guide, 'They are at reception, under your name.'],
    [MINUTES_PER_DAY + 10, guide, 'The Haram after Fajr this morning.', { imageKey }],
    [MINUTES_PER_DAY + 5, hasan, 'ما شاء الله، تقبّل الله منا ومنكم.'],
    [28, leader, 'We leave the lobby at 14:30. Bring water, it is warm today.'],
    [24, pilgrim, 'Is there a wheelchair for my mother?'],
    [22, guide, 'Yes, I will bring it to your room.'],
    [4, omar, 'The lifts are busy, allow ten minutes.', { via: 'bluetooth' }],
  ]);
  await seedMessages(context, await getDirectConversation(pilgrim, tour, guide), [
    [MINUTES_PER_DAY + 90, pilgrim, 'Salam Meryem. Is there a pharmacy near the hotel?'],
    [MINUTES_PER_DAY + 86, guide, 'Wa alaykum salam. There is one next to the main door, open all night.'],
    [MINUTES_PER_DAY + 85, guide, 'I can come with you to translate.'],
    [MINUTES_PER_DAY + 80, pilgrim, 'That is very kind, thank you.'],
  ]);
  await seedMessages(context, await getDirectConversation(fatma, tour, guide), [
    [9, fatma, 'Our room card has stopped working. We are in 1214.'],
  ]);
}
