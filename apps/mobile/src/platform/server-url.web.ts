/** The server that serves the browser app also holds its accounts. */
export const defaultServerUrl: string | null = process.env.EXPO_PUBLIC_SERVER_URL ?? window.location.origin;
