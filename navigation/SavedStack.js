import { createStackNavigator } from '@react-navigation/stack';

import SavedListScreen from '../screens/SavedListScreen';
import { useStackOptions } from './useStackOptions';

const Stack = createStackNavigator();

export default function SavedStack() {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen
        name="SavedList"
        component={SavedListScreen}
        options={{ title: 'Saved builds' }}
      />
      <Stack.Screen
        name="SavedBuild"
        getComponent={() => require('../screens/SavedBuildScreen').default}
        options={{ title: 'Saved build' }}
      />
    </Stack.Navigator>
  );
}
