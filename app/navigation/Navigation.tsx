import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTheme } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import type { Theme } from '@/theme/paperTheme';
import { AboutScreen } from '../features/about/AboutScreen';
import { SignInScreen } from '../features/account/SignInScreen';
import { BookScreen } from '../features/book/BookScreen';
import { PreviewScreen } from '../features/browse/PreviewScreen';
import { CalibrationScreen } from '../features/calibration/CalibrationScreen';
import { EditorScreen } from '../features/editor/EditorScreen';
import { HistoryScreen } from '../features/history/HistoryScreen';
import { ImportScreen } from '../features/import/ImportScreen';
import { LeaderboardScreen } from '../features/leaderboard/LeaderboardScreen';
import { LineScreen } from '../features/lines/LineScreen';
import { PracticeScreen } from '../features/practice/PracticeScreen';
import { ReelScreen } from '../features/reel/ReelScreen';
import { ShareScreen } from '../features/share/ShareScreen';
import { BROWSER_HISTORY } from './browserHistory';
import type { StackRoutes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

export function Navigation(): ReactElement {
  const { dark, palette } = useTheme<Theme>();
  const animation = useReducedMotion() ? 'fade' : 'default';
  const colors = {
    primary: palette.primary,
    background: palette.background,
    card: palette.surface,
    text: palette.text,
    border: palette.border,
    notification: palette.bad,
  };
  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, dark, colors }}
      linking={BROWSER_HISTORY}
      documentTitle={{ enabled: false }}
    >
      {/* From iOS 26 a swipe anywhere goes back, which would take a slider's drag or end a rep. */}
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation, fullScreenGestureEnabled: false }}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Book" component={BookScreen} />
        <Stack.Screen name="Practice" component={PracticeScreen} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="Reel" component={ReelScreen} />
        <Stack.Screen name="Calibration" component={CalibrationScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="Editor" component={EditorScreen} />
        <Stack.Screen name="Share" component={ShareScreen} />
        <Stack.Screen name="Preview" component={PreviewScreen} />
        <Stack.Screen name="Line" component={LineScreen} />
        <Stack.Screen name="Leaderboard" component={LeaderboardScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
