import type { HttpPorts } from '../../http/ports.ts';
import type { CloudStore } from './cloud-store.ts';

export type Connection = 'offline' | 'metered' | 'unmetered';

export interface Network {
  connection(): Promise<Connection>;
  /** Gives a function that unsubscribes. */
  subscribe(listener: (connection: Connection) => void): () => void;
}

/** The keychain. `read` rejects when it cannot tell, and gives null only when nothing is stored. */
export interface SecretStore {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}

export interface CloudPorts extends HttpPorts {
  readonly network: Network;
  readonly secrets: SecretStore;
  /** Another entry of the keychain, for sessions that their server has yet to end. */
  readonly endedSessions: SecretStore;
  /** For the account's list of devices. */
  readonly deviceName: string | null;
  /** The server that this build offers until the rider names another. */
  readonly defaultServerUrl: string | null;
  /** Holds the objects in place of the server, in development and tests. */
  readonly cloudStore?: CloudStore;
}
