require('tsx/cjs');

const { default: release } = require('../app.config.ts');

// Config plugins shape native builds, which come from the root.
module.exports = { ...release, icon: `../${release.icon}`, plugins: [] };
