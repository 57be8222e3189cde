import { createDeviceServices } from './lib/services/deviceServices';
import { registerApp } from './registerApp';

const apiUrl = process.env.EXPO_PUBLIC_API_URL as string | undefined;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built.');

registerApp(createDeviceServices(apiUrl));
