export const defaultServerUrl: string | null = process.env.EXPO_PUBLIC_SERVER_URL ?? null;
