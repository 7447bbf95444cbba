import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import { PaperProvider } from 'react-native-paper';
import { LIGHT_THEME } from '@/theme/paperTheme';
import { ReelScreen } from '../ReelScreen';

const Stack = createNativeStackNavigator();
const Practice = () => null;

/** The Reel screen, with a screen to go back to. */
export function renderReel(params) {
  const routes = [{ name: 'Practice' }, { name: 'Reel', params }];
  render(
    <PaperProvider theme={LIGHT_THEME}>
      <NavigationContainer initialState={{ routes }}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Practice" component={Practice} />
          <Stack.Screen name="Reel" component={ReelScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </PaperProvider>,
  );
}
