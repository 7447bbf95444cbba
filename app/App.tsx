import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import ErrorBoundary from 'react-native-error-boundary';
import { ICON_FONT } from '@/components/ui/Icon';
import { FONT_FILES } from '@/theme/fontFiles';
import { Gate } from './features/account/Gate';
import { Navigation } from './navigation/Navigation';
import { CrashScreen } from './shell/CrashScreen';
import { Providers } from './shell/Providers';

void SplashScreen.preventAutoHideAsync();

export function App(): ReactElement | null {
  const [fontsLoaded, fontError] = useFonts({ ...FONT_FILES, ...ICON_FONT });
  const isReady = fontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <Providers>
      <StatusBar style="auto" />
      <ErrorBoundary FallbackComponent={CrashScreen}>
        <Gate>
          <Navigation />
        </Gate>
      </ErrorBoundary>
    </Providers>
  );
}
