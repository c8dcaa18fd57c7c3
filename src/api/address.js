import Constants from 'expo-constants';

const developmentHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? '127.0.0.1';

export const SERVER_URL = (process.env.EXPO_PUBLIC_API_URL ?? `http://${developmentHost}:3000`).replace(/\/+$/, '');
