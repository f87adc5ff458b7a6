import { registerRootComponent } from 'expo';
import { App } from '@/components/app/App';
import { beginLaunch } from '@/services/journal/launch';

beginLaunch();
registerRootComponent(App);
