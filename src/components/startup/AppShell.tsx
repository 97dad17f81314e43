import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StatusBar } from 'react-native';
import { makeStyles, useTheme } from '../theme';
import { ConfirmProvider, ToastProvider } from '../ui';

/** What surrounds every screen. The keyboard is avoided once, here, so no screen needs an offset of its own. */
export function AppShell({ children }: { children: ReactNode }): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" style={useStyles().shell}>
      <StatusBar barStyle={useTheme().dark ? 'light-content' : 'dark-content'} />
      <ConfirmProvider>
        <ToastProvider>{children}</ToastProvider>
      </ConfirmProvider>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ colors }) => ({ shell: { flex: 1, backgroundColor: colors.paper } }));
