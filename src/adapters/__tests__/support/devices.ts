export const IPHONE = { name: 'iOS 18', os: 'ios', version: '18.0' } as const;
export const ANDROID_API_28 = { name: 'Android API 28', os: 'android', version: 28 } as const;
export const ANDROID_API_33 = { name: 'Android API 33', os: 'android', version: 33 } as const;

export const ANDROID_DEVICES = [ANDROID_API_28, ANDROID_API_33];
export const DEVICES = [IPHONE, ...ANDROID_DEVICES];

export type Device = (typeof DEVICES)[number];

/**
 * Resets the module registry and installs nativeModules, keyed by TurboModule name. An adapter
 * that is required afterwards runs its library's real JavaScript against those modules.
 */
export function simulateDevice(device: Device, nativeModules: Record<string, object>) {
  jest.resetModules();
  const { NativeModules, Platform } = require('react-native');
  Object.defineProperties(Platform, {
    OS: { value: device.os },
    Version: { value: device.version },
    select: { value: (valuesByPlatform: Record<string, unknown>) => valuesByPlatform[device.os] },
  });
  Object.assign(NativeModules, nativeModules);
}

/** Creates the Error with which React Native rejects a native module's promise. */
export function createNativeError(code: string, message = 'Native module error') {
  return Object.assign(new Error(message), { code });
}
