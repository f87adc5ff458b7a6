import { registerRootComponent } from 'expo';
import { App } from './src/components/app/App';
import { openEarly } from './src/services/database/connection';
import { followTimeZone } from './src/services/device/timeZone';

followTimeZone();
openEarly();
registerRootComponent(App);
