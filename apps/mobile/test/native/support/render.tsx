import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { LogbookProvider } from '../../../src/state/LogbookProvider';
import { DialogProvider } from '../../../src/ui/dialogs';
import { ToastHost } from '../../../src/ui/toast';

const Stack = createNativeStackNavigator();

function rethrow({ error }) {
  throw error;
}

/** Mounts one screen over a logbook, such as `openDevice`'s. `navigations` lists the actions that would leave it. */
export async function renderScreen(logbook, Screen, params) {
  const navigations = [];
  await render(
    <GestureHandlerRootView>
      <LogbookProvider logbook={logbook}>
        <DialogProvider>
          <NavigationContainer onUnhandledAction={(action) => navigations.push(action)}>
            <Stack.Navigator
              screenLayout={({ children }) => (
                <ErrorBoundary fallbackRender={rethrow}>{children}</ErrorBoundary>
              )}
            >
              <Stack.Screen name="UnderTest" component={Screen} initialParams={params} />
            </Stack.Navigator>
          </NavigationContainer>
        </DialogProvider>
        <ToastHost />
      </LogbookProvider>
    </GestureHandlerRootView>,
  );
  return { navigations };
}

export const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
