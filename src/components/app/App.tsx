import { StatusBar } from 'expo-status-bar';
import { useColorScheme, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { COLORS } from '../../config/theme';
import { JournalGate } from './JournalGate';
import { DialogHost } from '../ui/DialogHost';
import { layout } from '../ui/layout';
import { ToastHost } from '../ui/Toast';
import { ColorsContext } from '../ui/useColors';

export function App() {
  const colors = useColorScheme() === 'dark' ? COLORS.dark : COLORS.light;
  return (
    <ColorsContext value={colors}>
      <View style={[layout.fill, { backgroundColor: colors.ground }]}>
        <SafeAreaProvider>
          <StatusBar style="auto" />
          <DialogHost>
            <JournalGate />
          </DialogHost>
          <ToastHost />
        </SafeAreaProvider>
      </View>
    </ColorsContext>
  );
}
