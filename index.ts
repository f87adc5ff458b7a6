import { registerRootComponent } from 'expo';
import { App } from './src/components/app/App';
import { openEarly } from './src/services/database/connection';

openEarly();
registerRootComponent(App);
