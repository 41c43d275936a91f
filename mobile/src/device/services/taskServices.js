import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import * as FileSystem from 'expo-file-system';
import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createDatePicker } from '../datePicker';
import { createExactAlarms } from '../exactAlarms';
import { createFileCache } from '../fileCache';
import { createNotifier } from '../notifier';

export const createTaskServices = () => ({
  notifier: createNotifier(Notifications),
  exactAlarms: createExactAlarms(Linking, Platform),
  datePicker: createDatePicker({ DateTimePicker, DateTimePickerAndroid }, Platform.OS),
  fileCache: createFileCache(FileSystem),
});
