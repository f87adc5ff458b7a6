import { StatusBar } from 'expo-status-bar';
import { useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DialogHost } from '@/components/ui/DialogHost';
import { TapShield } from '@/components/ui/TapShield';
import { Box, ColorsContext, layout } from '@/components/ui/themed';
import { ToastHost } from '@/components/ui/Toast';
import { COLORS } from '@/config/theme';
import { ErrorBoundary } from './ErrorBoundary';
import { JournalGate } from './JournalGate';

export function App() {
  const colors = useColorScheme() === 'dark' ? COLORS.dark : COLORS.light;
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
