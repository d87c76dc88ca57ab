const { copyFile } = require('node:fs/promises');
const { basename, join } = require('node:path');
const { IOSConfig, withFinalizedMod } = require('expo/config-plugins');

/** expo-alternate-app-icons adds an alpha channel to its iOS copies, which the App Store refuses. Ours have none. */
module.exports = (config, icons) =>
  withFinalizedMod(config, [
    'ios',
    async (finished) => {
      const { projectRoot } = finished.modRequest;
      const catalogue = join(IOSConfig.Paths.getSourceRoot(projectRoot), 'Images.xcassets');
      for (const { name, ios } of icons) {
        await copyFile(join(projectRoot, ios), join(catalogue, `${name}.appiconset`, basename(ios)));
      }
      return finished;
    },
  ]);
