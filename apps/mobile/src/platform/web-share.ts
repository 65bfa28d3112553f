/** Chromium says that it can share any file, and then refuses the types that are not on its list. */
export async function offer(data: ShareData): Promise<boolean> {
  if (!('canShare' in navigator && navigator.canShare(data))) return false;
  return navigator.share(data).then(
    () => true,
    (error: Error) => error.name === 'AbortError',
  );
}
