/** Node's own fetch, which knows no CORS. */
export function importTestPorts() {
  return {
    downloader: { fetch: (url, signal) => fetch(url, { signal }), isBlockedBySite: async () => false },
  };
}
