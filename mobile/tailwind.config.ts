import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';
import { type Colors, fonts, palettes } from './constants/theme';

const variables = (colors: Colors): Record<string, string> =>
  Object.fromEntries(Object.entries(colors).map(([name, value]) => [`--${name}`, value]));

export default {
  content: ['./{app,components}/**/*.{ts,tsx}'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset has no module typings
  presets: [require('nativewind/preset')],
  // The kit builds these names from its `tone` and `tint` props, where Tailwind cannot see them.
  safelist: Object.keys(palettes.light).flatMap((name) => [`text-${name}`, `bg-${name}`]),
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(palettes.light).map((name) => [name, `var(--${name})`])),
    },
    extend: {
      fontFamily: fonts,
      borderRadius: { card: '18px' },
      maxWidth: { column: '720px', wide: '1100px' },
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': variables(palettes.light),
        '@media (prefers-color-scheme: dark)': { ':root': variables(palettes.dark) },
      }),
    ),
  ],
} satisfies Config;
