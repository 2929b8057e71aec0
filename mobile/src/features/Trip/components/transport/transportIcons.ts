import type { TransportKind } from '@qafila/domain';

import type { IconName } from '../../../../components';

export const TRANSPORT_ICONS: Record<TransportKind, IconName> = { flight: 'airplane', bus: 'bus', train: 'train' };
