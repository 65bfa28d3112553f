export interface EncryptionProblem {
  readonly code:
    | 'backup-locked'
    | 'encryption-undone'
    | 'bad-recovery-key'
    | 'wrong-recovery-key'
    | 'keyring-changed'
    | 'server-cannot-encrypt';
}
