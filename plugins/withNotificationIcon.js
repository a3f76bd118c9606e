const { copyFile, mkdir } = require('node:fs/promises');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

/** Android draws only the outline of a notification's icon, so the launcher icon shows as a disc. */
module.exports = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      const directory = path.join(platformProjectRoot, 'app/src/main/res/drawable');
      await mkdir(directory, { recursive: true });
      await copyFile(
        path.join(projectRoot, 'assets/brand/notification-icon.xml'),
        path.join(directory, 'ic_notification.xml'),
      );
      return modConfig;
    },
  ]);
