import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { useTheme } from '../theme/ThemeProvider';
import type { ColorName } from '../theme/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

const DIRECTIONAL_ICON_PATTERN = /-(back|forward)|^(send|airplane|arrow-undo|log-out|megaphone)/;
const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] };

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the surrounding control carries the label. Directional icons mirror in a right-to-left layout. */
export function Icon({ name, size = 22, color = 'text' }: IconProps): ReactElement {
  const { colors, isRtl } = useTheme();
  const isMirrored = isRtl && DIRECTIONAL_ICON_PATTERN.test(name);
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} style={isMirrored && MIRRORED_STYLE} />;
}
