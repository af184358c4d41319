import type { KeepAwake } from '../../services/types';
import { DEVICES, simulateDevice, type Device } from './support/devices';

function loadKeepAwake(device: Device) {
  const nativeModule = { activate: jest.fn(), deactivate: jest.fn() };
  simulateDevice(device, { ReactNativeKCKeepAwake: nativeModule });
  const keepAwake: KeepAwake = require('../keepAwake').keepAwake;
  return { keepAwake, nativeModule };
}

describe.each(DEVICES)('keepAwake on $name', device => {
  it('acquires the wake lock', () => {
    const { keepAwake, nativeModule } = loadKeepAwake(device);

    keepAwake.activate();

    expect(nativeModule.activate).toHaveBeenCalledTimes(1);
  });

  it('releases the wake lock', () => {
    const { keepAwake, nativeModule } = loadKeepAwake(device);

    keepAwake.deactivate();

    expect(nativeModule.deactivate).toHaveBeenCalledTimes(1);
  });
});
