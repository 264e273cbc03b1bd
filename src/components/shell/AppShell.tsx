import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { useAppStore } from '@/hooks/useServices';
import { useStartup } from '@/hooks/useStartup';
import { getDialogStore } from '@/store/dialogStore';

import { StorageErrorState } from '../ui/RecordGate';
import { AppThemeProvider } from './AppThemeProvider';
import { BackgroundWork } from './BackgroundWork';
import { BlankScreen } from './BlankScreen';
import { DialogHost } from './DialogHost';
import { ToastHost } from './ToastHost';

/** The providers and overlays around the root navigator. */
export function AppShell({ children }: { children: ReactNode }) {
  const { status, retry } = useStartup();
  const isDialogOpen = useAppStore(getDialogStore, (state) => state.isOpen);
  if (status === 'loading') return null;

  return (
    <AppThemeProvider>
      {status === 'error' ? (
        <BlankScreen>
          <StorageErrorState onRetry={retry} />
        </BlankScreen>
      ) : (
        <GestureHandlerRootView style={styles.filled}>
          <KeyboardProvider preload={false}>
            <View aria-hidden={isDialogOpen} collapsable={false} style={styles.filled}>
              {children}
            </View>
            <ToastHost />
            <DialogHost />
            <BackgroundWork />
          </KeyboardProvider>
        </GestureHandlerRootView>
      )}
    </AppThemeProvider>
  );
}

const styles = StyleSheet.create({ filled: { flex: 1 } });
