const fs = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RESOURCE_NAME = 'data_extraction_rules';

/** From Android 12, `allowBackup: false` no longer stops device-to-device transfer. This does. */
module.exports = function withoutDataExtraction(config) {
  const configWithManifest = withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });

  async function copyRules(modConfig) {
    const xmlDirectory = path.join(
      modConfig.modRequest.platformProjectRoot,
      'app/src/main/res/xml',
    );
    const fileName = `${RESOURCE_NAME}.xml`;
    await fs.mkdir(xmlDirectory, { recursive: true });
    await fs.copyFile(path.join(__dirname, fileName), path.join(xmlDirectory, fileName));
    return modConfig;
  }

  return withDangerousMod(configWithManifest, ['android', copyRules]);
};
