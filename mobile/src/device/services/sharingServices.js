import * as FileSystem from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';
import { createSharing } from '../sharing';

export const createSharingServices = () => ({ sharing: createSharing({ Share, Sharing, FileSystem }) });
