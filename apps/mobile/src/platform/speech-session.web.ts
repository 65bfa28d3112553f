// A page knows of no calls, and has no say over other sound.
export const isInCall = (): boolean => false;
export const whileDucked = (speak: () => Promise<void>): Promise<void> => speak();
