import Constants from 'expo-constants';

const server: string = Constants.expoConfig?.extra?.apiUrl ?? '';

/** The setting may name the server or its `/api`. */
export const API_URL = `${server.replace(/(\/api)?\/*$/, '')}/api`;
