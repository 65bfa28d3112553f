import { useNavigationState } from '@react-navigation/native';

/** A screen under the import has no need to redraw for each trip that arrives, which would halve its speed. */
export function useIsImportInFront(): boolean {
  return useNavigationState(({ routes, index }) => routes[index].name === 'BulkImport');
}
