import { registerRootComponent } from 'expo';
import { createApp } from './App';
import { createDeviceAdapters } from './src/adapters/deviceAdapters';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this app was built');

registerRootComponent(createApp(createDeviceAdapters(apiUrl)));
