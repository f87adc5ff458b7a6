import { registerRootComponent } from 'expo';
import { App } from './src/components/app/App';

registerRootComponent(App);
