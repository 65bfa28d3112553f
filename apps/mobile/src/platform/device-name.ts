import { modelName } from 'expo-device';

/** The model, and not the name that the rider gave it, since the server keeps it in the clear. */
export const deviceName: string | null = modelName;
