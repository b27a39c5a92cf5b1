import { createStackNavigator } from '@react-navigation/stack';

import GamesGate from '../components/build/GamesGate';
import CatalogueGate from '../components/layout/CatalogueGate';
import GamesScreen from '../screens/GamesScreen';
import { useStackOptions } from './useStackOptions';

const Stack = createStackNavigator();

function renderWithCatalogue({ children }) {
  return <CatalogueGate>{children}</CatalogueGate>;
}

function renderWithGames({ children }) {
  return renderWithCatalogue({ children: <GamesGate>{children}</GamesGate> });
}

export default function BuildStack() {
  return (
    <Stack.Navigator screenOptions={useStackOptions()} screenLayout={renderWithCatalogue}>
      <Stack.Screen name="Games" component={GamesScreen} options={{ title: 'Pick your games' }} />
      <Stack.Group screenLayout={renderWithGames}>
        <Stack.Screen
          name="Targets"
          getComponent={() => require('../screens/TargetsScreen').default}
          options={{ title: 'Targets' }}
        />
        <Stack.Screen
          name="Storage"
          getComponent={() => require('../screens/StorageScreen').default}
          options={{ title: 'Storage' }}
        />
        <Stack.Screen
          name="Case"
          getComponent={() => require('../screens/CaseScreen').default}
          options={{ title: 'Case' }}
        />
        <Stack.Screen
          name="Result"
          getComponent={() => require('../screens/ResultScreen').default}
          options={{ title: 'Your PC' }}
        />
        <Stack.Screen
          name="Compare"
          getComponent={() => require('../screens/CompareScreen').default}
          options={{ title: 'Compare tiers' }}
        />
      </Stack.Group>
      <Stack.Screen
        name="SharedBuild"
        getComponent={() => require('../screens/SharedBuildScreen').default}
        options={{ title: 'Shared build' }}
      />
    </Stack.Navigator>
  );
}
