/** A telephone call or one over the internet, ringing included where the system tells. */
export function isInCall(): boolean;
/** Lowers other apps' sound for as long as `speak` lasts. */
export function whileDucked(speak: () => Promise<void>): Promise<void>;
