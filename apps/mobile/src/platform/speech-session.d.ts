/** A telephone call or one over the internet, ringing included where the system tells. */
export function isInCall(): boolean;
/** The app's language, as the platform's engine names it. */
export function speechLanguage(): string;
/** Lowers other apps' sound for as long as `speak` lasts. */
export function whileDucked(speak: () => Promise<void>): Promise<void>;
