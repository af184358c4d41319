import { DEFAULT_SETTINGS, type Settings } from '../../../domain/settings/schema';
import { mergeSettings } from '../mergeSettings';

const OLDER = '2027-01-01T00:00:00.000Z';
const NEWER = '2027-01-02T00:00:00.000Z';

function createSettings(updatedAt: string, changes: Partial<Settings>) {
  return { ...DEFAULT_SETTINGS, ...changes, updatedAt };
}

it.each([
  ['older', NEWER, OLDER],
  ['newer', OLDER, NEWER],
])(
  'keeps the changed settings of both records if the backup is %s',
  (_age, deviceTime, backupTime) => {
    const settings = mergeSettings(
      createSettings(deviceTime, { appearance: 'dark' }),
      createSettings(backupTime, { halfLengthMinutes: 25 }),
    );

    expect(settings).toMatchObject({ appearance: 'dark', halfLengthMinutes: 25 });
  },
);

it('takes the newer value of a setting that both records changed', () => {
  const settings = mergeSettings(
    createSettings(OLDER, { halfLengthMinutes: 20 }),
    createSettings(NEWER, { halfLengthMinutes: 25 }),
  );

  expect(settings?.halfLengthMinutes).toBe(25);
});

it('returns null if only updatedAt differs', () => {
  expect(mergeSettings(createSettings(OLDER, {}), createSettings(NEWER, {}))).toBeNull();
});
