import type { IconName } from '../../../components';

export const STATUS_ICONS = {
  queued: 'time-outline',
  sent: 'checkmark',
  failed: 'alert-circle',
} satisfies Record<string, IconName>;
