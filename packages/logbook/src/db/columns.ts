import { customType } from 'drizzle-orm/sqlite-core';

/** A BLOB as plain bytes. Drizzle's own needs Node's Buffer. */
export const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'blob' });
