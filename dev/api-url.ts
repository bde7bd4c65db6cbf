/** Set by the scripts that start or export the development entry point. */
export const API_URL = process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:8000';
