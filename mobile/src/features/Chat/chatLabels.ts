import type { MemberTour } from '@qafila/domain';
import type { TFunction } from 'i18next';

import type { LocalConversation } from '../../services/local/conversationStore';
import type { LocalMessage } from '../../services/local/messageStore';
import { joinDetails } from '../../utils/joinDetails';

export function getConversationTitle(t: TFunction, { kind, peer }: LocalConversation, tour: MemberTour): string {
  if (kind === 'group') return t('chat.groupTitle', { title: tour.title });
  return peer?.fullName ?? t('chat.deletedAccount');
}

export function getConversationSubtitle(t: TFunction, { kind, peer, memberIds }: LocalConversation): string {
  if (kind === 'group') return t('chat.memberCount', { count: memberIds.length });
  return peer?.role ? t(`common.role.${peer.role}`) : t('chat.formerMember');
}

export function getSenderLabel(t: TFunction, { senderName, senderRole }: LocalMessage): string {
  const isStaff = senderRole !== null && senderRole !== 'pilgrim';
  return joinDetails(senderName ?? t('chat.deletedAccount'), isStaff && t(`common.role.${senderRole}`));
}
