// The library hands out BLOBs as views of SQLite's own memory, which the next row overwrites, and then posts the
// whole heap with each reply. This API copies them.
import { Factory as createApi } from 'original-sqlite-api';

export * from 'original-sqlite-api';

export function Factory(wasmModule) {
  const api = createApi(wasmModule);
  const viewBlob = api.column_blob;
  api.column_blob = (statement, column) => viewBlob(statement, column).slice();
  return api;
}
