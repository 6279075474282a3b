const { PALETTES, ROOT_FONT_SIZE, TEXT_SIZES } = require('./src/theme/tokens');

const kebab = (name) => name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
const eachToken = (palette, entry) =>
  Object.fromEntries(Object.entries(palette).map(([name, value]) => entry(kebab(name), value)));
const variables = (palette) => eachToken(palette, (name, value) => [`--${name}`, value]);
const convertToRem = (points) => `${points / ROOT_FONT_SIZE}rem`;

// In pixels, so that a reader who enlarges the text does not enlarge the margins with it.
const STEPS = [
  0, 0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 5, 6, 7, 8, 9, 10, 11, 12, 14, 16, 20, 24, 28, 32,
];

module.exports = {
  content: [`${__dirname}/src/**/*.{ts,tsx}`],
  // No `dark:` class is used; with the default, NativeWind throws in a browser under `expo start`.
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  theme: {
    colors: {
      transparent: 'transparent',
      ...eachToken(PALETTES.light, (name) => [name, `var(--${name})`]),
    },
    spacing: { px: '1px', ...Object.fromEntries(STEPS.map((step) => [step, `${step * 4}px`])) },
    extend: {
      borderRadius: {
        DEFAULT: '4px',
        md: '6px',
        lg: '8px',
        xl: '12px',
        '2xl': '16px',
        card: '18px',
        '3xl': '24px',
      },
      fontSize: eachToken(TEXT_SIZES, (name, { fontSize, lineHeight }) => [
        name,
        [convertToRem(fontSize), convertToRem(lineHeight)],
      ]),
      maxWidth: { dialog: '440px', readable: '680px', wide: '1400px' },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': variables(PALETTES.light),
        '@media (prefers-color-scheme: dark)': { ':root': variables(PALETTES.dark) },
      }),
  ],
};
