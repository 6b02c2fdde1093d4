import { registerRootComponent } from 'expo';
// Android starts this file without any screen to hand over a push.
import './src/device/push';
import { App } from './src/navigation/App';

registerRootComponent(App);
