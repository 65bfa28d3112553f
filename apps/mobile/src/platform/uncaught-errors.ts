/** React Native ends the process, and with it a recording, on an error in a tap's handler or a timer. */
export function surviveUncaughtErrors(onError: (error: unknown) => void): void {
  const report = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    report(error, false);
    if (isFatal) onError(error);
  });
}
