const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');
const withAndroidXmlFile = require('./withAndroidXmlFile');

const RULES_RESOURCE = 'xml/data_extraction_rules';
/** expo-sqlite keeps its databases in the `file` domain, not in `database`. */
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

/** From Android 12, `allowBackup="false"` stops cloud backup but not a transfer between devices. */
module.exports = function withAndroidBackupExclusion(config) {
  const exclude = STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: '.' } }));
  const configWithRules = withAndroidXmlFile(config, `main/res/${RULES_RESOURCE}.xml`, {
    'data-extraction-rules': { 'cloud-backup': { exclude }, 'device-transfer': { exclude } },
  });
  return withAndroidManifest(configWithRules, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@${RULES_RESOURCE}`;
    return modConfig;
  });
};
