import { i18n } from '@bike/messages/i18n';

// A page knows of no calls, and has no say over other sound.
export const isInCall = (): boolean => false;
export const speechLanguage = (): string => i18n.locale;
export const whileDucked = (speak: () => Promise<void>): Promise<void> => speak();
