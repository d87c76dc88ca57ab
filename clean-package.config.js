// What `npm pack` changes in the packed package.json. The command is one bundle, and needs none of the app's libraries.
const { dependencies } = require('./package.json');

module.exports = {
  remove: ['main', 'devDependencies', 'allowScripts', 'scripts.prepare'],
  // It installs Chromium on a computer that has none.
  replace: { dependencies: { 'playwright-core': dependencies['playwright-core'] } },
};
