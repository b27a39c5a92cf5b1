import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';

import App from './App';
import { createServices } from './services/createServices';

const services = createServices();

SplashScreen.preventAutoHideAsync();
registerRootComponent(() => <App services={services} />);
