import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DialogHost } from '@/components/ui/DialogHost';
import { TapShield } from '@/components/ui/TapShield';
import { Box, ColorsContext, layout } from '@/components/ui/themed';
import { ToastHost } from '@/components/ui/Toast';
import { COLORS } from '@/config/theme';
import { clearLeftovers } from '@/services/device/files';
import { showWhileOpen } from '@/services/device/notifications';
import { ErrorBoundary } from './ErrorBoundary';
import { JournalGate } from './JournalGate';

export function App() {
  const colors = useColorScheme() === 'dark' ? COLORS.dark : COLORS.light;
  useEffect(() => showWhileOpen(), []);
  // What can't be deleted now is tried again at the next launch.
  useEffect(() => void clearLeftovers().catch(() => {}), []);
  return (
    <ColorsContext value={colors}>
      <Box ground="ground" style={layout.fill}>
        <SafeAreaProvider>
          <StatusBar style="auto" />
          <ErrorBoundary>
            <DialogHost>
              <JournalGate />
            </DialogHost>
          </ErrorBoundary>
          <ToastHost />
          <TapShield />
        </SafeAreaProvider>
      </Box>
    </ColorsContext>
  );
}
