import { registerRootComponent } from 'expo';
import './src/data/error-log';
// Android starts this file without any screen, to hand over a push or to send waiting work.
import './src/device/push';
import './src/navigation/whileClosed';
import { App } from './src/navigation/App';

registerRootComponent(App);
