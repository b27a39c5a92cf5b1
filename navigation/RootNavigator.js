import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';

import TabBar from '../components/layout/TabBar';
import { navigationTheme } from '../styles/libraryThemes';
import { focusCurrentScreen } from '../utils/keyboardFocus';
import BuildStack from './BuildStack';
import { linking } from './linking';

// Off by default on the web, where an inactive tab would then keep taking keyboard focus.
if (Platform.OS === 'web') enableScreens();

const Tabs = createBottomTabNavigator();

const DOCUMENT_TITLE = {
  formatter: (options) => (options?.title ? `${options.title} · Kitted` : 'Kitted'),
};

export default function RootNavigator() {
  return (
    <NavigationContainer
      theme={navigationTheme}
      linking={linking}
      documentTitle={DOCUMENT_TITLE}
      onStateChange={focusCurrentScreen}
    >
      <Tabs.Navigator
        backBehavior="history"
        screenOptions={{ headerShown: false }}
        tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
      >
        <Tabs.Screen
          name="BuildTab"
          component={BuildStack}
          options={{ tabBarLabel: 'Build', iconName: 'desktop-tower' }}
        />
        <Tabs.Screen
          name="SavedTab"
          getComponent={() => require('./SavedStack').default}
          options={{ tabBarLabel: 'Saved', iconName: 'bookmark' }}
        />
        <Tabs.Screen
          name="AssistantTab"
          getComponent={() => require('../screens/AssistantScreen').default}
          options={{ title: 'Assistant', tabBarLabel: 'Assistant', iconName: 'message-text' }}
        />
        <Tabs.Screen
          name="AccountTab"
          getComponent={() => require('./AccountStack').default}
          options={{ tabBarLabel: 'Account', iconName: 'account-circle' }}
        />
      </Tabs.Navigator>
    </NavigationContainer>
  );
}
