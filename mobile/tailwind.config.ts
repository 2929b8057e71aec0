import path from 'node:path';

import type { Config } from 'tailwindcss';

import { LIGHT_COLORS, RADII } from './src/theme/tokens';

export default {
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(
        Object.keys(LIGHT_COLORS).map((name) => [name, `rgb(var(--color-${name}) / <alpha-value>)`]),
      ),
    },
    extend: {
      borderRadius: Object.fromEntries(Object.entries(RADII).map(([name, radius]) => [name, `${radius}px`])),
    },
  },
} satisfies Config;
