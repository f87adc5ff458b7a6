import { registerRootComponent } from 'expo';
import { App } from '@/components/app/App';
import { openEarly } from '@/services/database/connection';
import { followTimeZone } from '@/services/device/timeZone';

followTimeZone();
openEarly();
registerRootComponent(App);
