module.exports = {
  singleQuote: true,
  printWidth: 100,
  trailingComma: 'es5',
  bracketSameLine: true,
  plugins: ['prettier-plugin-tailwindcss'],
  tailwindFunctions: ['clsx'],
};
