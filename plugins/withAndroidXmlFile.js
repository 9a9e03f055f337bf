const path = require('node:path');
const { withDangerousMod, XML } = require('expo/config-plugins');

/** Writes `xml`, an xml2js object, to `sourcePath` under `android/app/src`. */
module.exports = function withAndroidXmlFile(config, sourcePath, xml) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      await XML.writeXMLAsync({ path: path.join(platformProjectRoot, 'app/src', sourcePath), xml });
      return modConfig;
    },
  ]);
};
