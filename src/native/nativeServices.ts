import AsyncStorage from '@react-native-async-storage/async-storage';
import { Appearance, PixelRatio, Platform } from 'react-native';
import type { AppServices } from '../services/AppServices';
import { AndroidDatePicker } from './AndroidDatePicker';
import { createUuid } from './createUuid';
import { createDatabaseService } from './databaseService';
import { getDeviceLocale } from './deviceLocale';
import {
  deleteExport,
  listExports,
  shareExport,
  shareText,
  writeExport,
} from './exportFiles';
import { IosDatePicker } from './IosDatePicker';
import { logError } from './logError';
import { pickTextFile } from './pickTextFile';

export function createNativeServices(): AppServices {
  return {
    database: createDatabaseService(logError),
    settingsStorage: AsyncStorage,
    files: {
      writeExport,
      shareExport,
      shareText,
      deleteExport,
      listExports,
      pickTextFile,
    },
    DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
    locale: getDeviceLocale(),
    applyAppearance: appearance =>
      Appearance.setColorScheme(
        appearance === 'system' ? 'unspecified' : appearance,
      ),
    getFontScale: () => PixelRatio.getFontScale(),
    getCurrentTime: () => new Date(),
    createId: createUuid,
    logError,
  };
}
