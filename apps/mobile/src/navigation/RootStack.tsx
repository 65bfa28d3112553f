import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { IncomingFiles } from '../screens/import/IncomingFiles';
import { RecoveryPrompt } from '../screens/record/RecoveryPrompt';
import { ScreenBoundary } from './ScreenBoundary';
import { SCREENS } from './screens';
import { Tabs } from './Tabs';

export const RootStack = createNativeStackNavigator({
  initialRouteName: 'Trips',
  screenOptions: {
    headerShadowVisible: false,
    headerBackButtonDisplayMode: 'minimal',
    headerTitleStyle: { fontFamily: 'System', fontWeight: '700' },
  },
  layout: ({ children, state, navigation }) => (
    <>
      <Tabs state={state} dispatch={(action) => navigation.dispatch(action)}>
        {children}
      </Tabs>
      <RecoveryPrompt />
      <IncomingFiles />
    </>
  ),
  screenLayout: ({ children }) => <ScreenBoundary>{children}</ScreenBoundary>,
  screens: SCREENS,
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges with the library's own declaration
  interface RootNavigator extends RootStackType {}
}
