import { createStackNavigator } from '@react-navigation/stack';

import AccountOverviewScreen from '../screens/AccountOverviewScreen';
import { useStackOptions } from './useStackOptions';

const Stack = createStackNavigator();

export default function AccountStack() {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen
        name="AccountOverview"
        component={AccountOverviewScreen}
        options={{ title: 'Account' }}
      />
      <Stack.Screen
        name="SignIn"
        getComponent={() => require('../screens/SignInScreen').default}
        options={{ title: 'Sign in' }}
      />
      <Stack.Screen
        name="DataSources"
        getComponent={() => require('../screens/DataSourcesScreen').default}
        options={{ title: 'Our sources' }}
      />
      <Stack.Screen
        name="Privacy"
        getComponent={() => require('../screens/PrivacyScreen').default}
        options={{ title: 'Your privacy' }}
      />
    </Stack.Navigator>
  );
}
