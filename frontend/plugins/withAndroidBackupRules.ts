import path from 'node:path';

import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';

/**
 * Android backs up only what is listed. That leaves out the auth token (shared preferences), which
 * another phone cannot decrypt, and the gallery (`files/photos`), which exceeds the 25 MB quota.
 */
const RULES = {
  include: [
    { $: { domain: 'file', path: 'SQLite' } },
    { $: { domain: 'file', path: 'pets' } },
    // AsyncStorage's database and its journal.
    { $: { domain: 'database', path: '.' } },
  ],
};

const XML_RESOURCES = {
  // Android 11 and older
  backup_rules: { 'full-backup-content': RULES },
  // Android 12 and newer
  data_extraction_rules: {
    'data-extraction-rules': { 'cloud-backup': RULES, 'device-transfer': RULES },
  },
};

const withRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      for (const [name, xml] of Object.entries(XML_RESOURCES)) {
        await XML.writeXMLAsync({ path: path.join(directory, `${name}.xml`), xml });
      }
      return modConfig;
    },
  ]);

const withAndroidBackupRules: ConfigPlugin = (config) =>
  withAndroidManifest(withRuleFiles(config), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });

export default withAndroidBackupRules;
