import type { Haptics } from '../../services/types';
import { DEVICES, simulateDevice } from './support/devices';

it.each(DEVICES)('plays a light impact that follows the system settings on $name', device => {
  const trigger = jest.fn();
  simulateDevice(device, { RNHapticFeedback: { trigger } });
  const haptics: Haptics = require('../haptics').haptics;

  haptics.playLightImpact();

  expect(trigger).toHaveBeenCalledWith('impactLight', {
    enableVibrateFallback: false,
    ignoreAndroidSystemSettings: false,
  });
});
