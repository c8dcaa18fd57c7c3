// The server serves the web app itself. Only Metro's development page comes from another port.
export const SERVER_URL = __DEV__
  ? (process.env.EXPO_PUBLIC_API_URL ?? `http://${window.location.hostname}:3000`)
  : window.location.origin;
