export function useBackPress(_onBack: (() => void) | null): void {
  // A browser's Back belongs to its history.
}
