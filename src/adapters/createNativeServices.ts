import { Platform } from 'react-native';
import { v4 as createUuid } from 'uuid';
import type { Services } from '../services/types';
import { AndroidDatePicker } from './AndroidDatePicker';
import { documentPicker } from './documentPicker';
import { fileStorage } from './fileStorage';
import { haptics } from './haptics';
import { IosDatePicker } from './IosDatePicker';
import { keepAwake } from './keepAwake';
import { photoLibrary } from './photoLibrary';
import { shareSheet } from './shareSheet';
import { store } from './store';
import { viewCapture } from './viewCapture';

export function createNativeServices(): Services {
  return {
    store,
    clock: { getNowMs: () => Date.now() },
    idGenerator: { createId: () => createUuid() },
    fileStorage,
    viewCapture,
    photoLibrary,
    shareSheet,
    documentPicker,
    DatePicker: Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker,
    haptics,
    keepAwake,
  };
}
