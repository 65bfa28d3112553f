import type { EncryptionStatus } from '@bike/logbook/backup/encryption/encryption';
import { useLogbook } from '../../../state/use-logbook';
import { useLogbookQuery } from '../../../state/use-logbook-query';

/** Undefined until the keychain has been read. */
export function useEncryptionStatus(userId: string): EncryptionStatus | undefined {
  const { encryption } = useLogbook().backup;
  return useLogbookQuery({ key: ['encryption', userId], topics: ['cloud'], read: encryption.status }).data;
}
