const { light, dark, fills } = require('./domain/colors.json');

const mapEntries = (object, mapEntry) => Object.fromEntries(Object.entries(object).map(mapEntry));
const buildVariables = (colors) => mapEntries(colors, ([name, value]) => [`--${name}`, value]);

/** Colour classes use the token names (`bg-surface`, `text-textMuted`) and follow the system theme. */
module.exports = {
  content: ['./{app,components}/**/*.{ts,tsx}', './lib/theme.ts', './dev/{panel,stand-ins}/*.tsx'],
  presets: [require('nativewind/preset')],
  // No class uses the `dark:` variant. NativeWind's default mode throws when a stylesheet loads late.
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapEntries(light, ([name]) => [name, `var(--${name})`]),
      ...fills,
    },
    extend: {
      borderRadius: { tile: '12px', input: '14px', card: '20px', hero: '24px', sheet: '28px' },
      minHeight: { control: '52px' },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': buildVariables(light),
        '@media (prefers-color-scheme: dark)': { ':root': buildVariables(dark) },
      }),
  ],
};
