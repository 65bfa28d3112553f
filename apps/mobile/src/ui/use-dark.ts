import { useColorScheme } from 'react-native';

export function useDark(): boolean {
  return useColorScheme() === 'dark';
}
