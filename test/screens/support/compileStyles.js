const { execSync } = require('node:child_process');

/** Runs Tailwind once per Jest run, as Metro does for a phone. Workers inherit `NATIVE_CSS`. */
module.exports = function compileStyles() {
  process.env.NATIVE_CSS = execSync('npx --no -- tailwindcss --input src/theme/global.css', {
    env: { ...process.env, NATIVEWIND_OS: 'native' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
};
