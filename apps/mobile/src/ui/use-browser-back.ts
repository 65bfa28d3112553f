export function useBrowserBack(_onBack: () => void): void {
  // Only a browser has such a button.
}
