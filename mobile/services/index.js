import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { API_URL } from '../constants/config';
import { createApi } from './api';
import { clock } from './clock';
import { crashReports } from './crashReports';
import { appState, network } from './deviceEvents';
import { dutyTask } from './dutyTask';
import { feedback } from './feedback';
import { keychain } from './keychain';
import { links } from './links';
import { location } from './location';
import { notifications } from './notifications';
import { createLocalPushGateway } from './pushGateway';
import { connectSocket } from './socket';

/** Everything that the store needs from the outside world. */
export const services = {
  api: createApi({ baseURL: API_URL }),
  connectSocket: (options) => connectSocket({ ...options, url: `${API_URL.replace(/^http/, 'ws')}/ws` }),
  createPushGateway: (options) => createLocalPushGateway({ ...options, newId: randomUUID }),
  newId: randomUUID,
  storage: AsyncStorage,
  appState,
  clock,
  crashReports,
  dutyTask,
  feedback,
  keychain,
  links,
  location,
  network,
  notifications,
};
