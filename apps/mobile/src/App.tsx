import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Navigation } from './navigation/Navigation';
import { AppBoundary } from './navigation/ScreenBoundary';
import { Launch } from './state/Launch';
import { DialogProvider } from './ui/dialogs';
import { GestureRoot } from './ui/GestureRoot';
import { useTheme } from './ui/theme';
import { ToastHost } from './ui/toast';

export function App(): ReactElement {
  const { colors } = useTheme();
  return (
    <GestureRoot style={[styles.root, { backgroundColor: colors.background }]}>
      <SafeAreaProvider>
        <StatusBar style="auto" />
        <Launch>
          <AppBoundary>
            <DialogProvider>
              <Navigation />
            </DialogProvider>
          </AppBoundary>
        </Launch>
        <ToastHost />
      </SafeAreaProvider>
    </GestureRoot>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
