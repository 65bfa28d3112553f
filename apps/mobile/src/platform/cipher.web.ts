import type { Cipher } from '@bike/logbook/backup/encryption/ports';
import { webCipher } from '@bike/logbook/backup/encryption/web-cipher';

export const cipher: Cipher = webCipher(crypto);
