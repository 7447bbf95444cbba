import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { enableScreens } from 'react-native-screens';
import { Icon, type IconName } from '@/components/ui/Icon';
import { font, usePalette } from '@/theme';
import { BrowseScreen } from '../features/browse/BrowseScreen';
import { HomeScreen } from '../features/home/HomeScreen';
import { LibraryScreen } from '../features/library/LibraryScreen';
import { LinesScreen } from '../features/lines/LinesScreen';
import { ProfileScreen } from '../features/profile/ProfileScreen';
import type { TabRoutes } from './routes';

// Otherwise a browser keeps drawing the tabs that were left, and the Tab key goes through them.
if (Platform.OS === 'web') enableScreens();

const Tab = createBottomTabNavigator<TabRoutes>();
const BAR_HEIGHT = 58;

function icons(chosen: IconName, idle: IconName): BottomTabNavigationOptions {
  return {
    tabBarIcon: ({ focused, color }) => <Icon name={focused ? chosen : idle} color={color} />,
  };
}

export function Tabs(): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: palette.textMuted,
        tabBarStyle: { height: BAR_HEIGHT + insets.bottom },
        // As in the platforms' own bars. On iOS, a long press shows a label large.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: {
          fontFamily: font.strong,
          fontWeight: '400',
          fontSize: 12,
          lineHeight: 16,
        },
      }}
    >
      <Tab.Screen name="Home" component={HomeScreen} options={icons('home', 'home-outline')} />
      <Tab.Screen
        name="Library"
        component={LibraryScreen}
        options={icons('music-box-multiple', 'music-box-multiple-outline')}
      />
      <Tab.Screen
        name="Browse"
        component={BrowseScreen}
        options={icons('compass', 'compass-outline')}
      />
      <Tab.Screen
        name="Lines"
        component={LinesScreen}
        options={icons('account-group', 'account-group-outline')}
      />
      <Tab.Screen
        name="Profile"
        component={ProfileScreen}
        options={icons('account-circle', 'account-circle-outline')}
      />
    </Tab.Navigator>
  );
}
