import { isCodeMissing } from '@bike/logbook/errors';
import { explain } from '@bike/messages/explain';
import { i18n } from '@bike/messages/i18n';
import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import type { FallbackProps } from 'react-error-boundary';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/states';

/** Keeps a screen that throws from taking the app with it. A recording runs outside React, and goes on. */
export function ScreenBoundary({ children }: { children: ReactNode }): ReactElement {
  return <ErrorBoundary FallbackComponent={BrokenScreen}>{children}</ErrorBoundary>;
}

/** For what lies outside every screen: headers, dialogs and the navigator itself. */
export function AppBoundary({ children }: { children: ReactNode }): ReactElement {
  return <ErrorBoundary FallbackComponent={Broken}>{children}</ErrorBoundary>;
}

function BrokenScreen(props: FallbackProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Broken {...props}>
      {navigation.canGoBack() && (
        <Button label={i18n.t('Go back')} variant="secondary" onPress={() => navigation.goBack()} />
      )}
    </Broken>
  );
}

function Broken({
  error,
  resetErrorBoundary,
  children,
}: FallbackProps & { children?: ReactNode }): ReactElement {
  return (
    <EmptyState
      icon={TriangleAlert}
      title={i18n.t('This screen could not be shown')}
      message={
        isCodeMissing(error)
          ? explain(error)
          : i18n.t('Your trips are safe, and a running recording goes on.')
      }
    >
      <Button label={i18n.t('Try again')} onPress={() => resetErrorBoundary()} />
      {children}
    </EmptyState>
  );
}
