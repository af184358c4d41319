import { DEFAULT_SETTINGS, type Settings } from '../../domain/settings/schema';

const SETTING_NAMES = (Object.keys(DEFAULT_SETTINGS) as (keyof Settings)[]).filter(
  name => name !== 'updatedAt',
);

/**
 * Merges each setting on its own: a changed value wins over the default, and of two changed values
 * the newer record's wins. Returns null if no setting of deviceSettings changes.
 */
export function mergeSettings(deviceSettings: Settings, backupSettings: Settings): Settings | null {
  const [newerSettings, olderSettings] =
    backupSettings.updatedAt > deviceSettings.updatedAt
      ? [backupSettings, deviceSettings]
      : [deviceSettings, backupSettings];
  const olderEntries = SETTING_NAMES.filter(
    name => newerSettings[name] === DEFAULT_SETTINGS[name],
  ).map(name => [name, olderSettings[name]]);
  const settings: Settings = { ...newerSettings, ...Object.fromEntries(olderEntries) };
  return SETTING_NAMES.some(name => settings[name] !== deviceSettings[name]) ? settings : null;
}
