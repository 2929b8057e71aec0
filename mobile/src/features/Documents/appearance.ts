import type { DocumentType, DocumentState, SharedFileKind } from '@qafila/domain';

import type { BadgeAppearance, IconName } from '../../components';

export const DOCUMENT_ICONS: Record<DocumentType, IconName> = { passport: 'id-card', id_card: 'card' };

export const SHARED_FILE_ICONS: Record<SharedFileKind, IconName> = {
  visa: 'document-text',
  ticket: 'ticket',
  other: 'document',
};

export const STATE_BADGES: Record<DocumentState, BadgeAppearance> = {
  missing: { tone: 'warning', icon: 'alert-circle' },
  submitted: { tone: 'primary', icon: 'time' },
  approved: { tone: 'success', icon: 'checkmark-circle' },
  rejected: { tone: 'error', icon: 'close-circle' },
  expiring: { tone: 'error', icon: 'alert-circle' },
};
