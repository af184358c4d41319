import type { RecordSet } from '../../dev/samples/storeEntries';
import { launchApp, pressControl } from './launchApp';

/** Launches the App on a device that holds records, opens Settings and returns the services. */
export async function launchSettings(records?: RecordSet) {
  const services = await launchApp(records);
  await pressControl('Settings');
  return services;
}
