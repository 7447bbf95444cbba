import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { renderScreen } from '@/app/testing/renderScreen';
import { ReelScreen } from '../ReelScreen';

const Stack = createNativeStackNavigator();
const Practice = () => null;

/** The Reel screen, with a screen to go back to. */
export function renderReel(params) {
  const routes = [{ name: 'Practice' }, { name: 'Reel', params }];
  renderScreen(
    <NavigationContainer initialState={{ routes }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Practice" component={Practice} />
        <Stack.Screen name="Reel" component={ReelScreen} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
}
