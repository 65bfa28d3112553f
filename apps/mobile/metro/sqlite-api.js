import { Factory as createApi } from 'original-sqlite-api';

export * from 'original-sqlite-api';

export function Factory(wasmModule) {
  const api = createApi(wasmModule);
  const viewBlob = api.column_blob;
  api.column_blob = (statement, column) => viewBlob(statement, column).slice();
  return api;
}
