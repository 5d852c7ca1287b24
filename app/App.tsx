import AsyncStorage from '@react-native-async-storage/async-storage';
import { type ReactElement, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashGuard } from './src/components/frames/CrashGuard';
import { Snackbar } from './src/components/frames/Snackbar';
import { RuntimeContext } from './src/context/runtime';
import type { Device } from './src/device/device';
import { Root } from './src/navigation/Root';
import { createStores } from './src/stores/create-stores';

export function App({ device, serverUrl }: { device: Device; serverUrl: string }): ReactElement {
  const [runtime] = useState(() => ({
    device,
    serverUrl,
    ...createStores(serverUrl, device, AsyncStorage),
  }));
  useEffect(() => runtime.start(), [runtime]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <RuntimeContext value={runtime}>
          <CrashGuard>
            <Root />
          </CrashGuard>
          <Snackbar />
        </RuntimeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
