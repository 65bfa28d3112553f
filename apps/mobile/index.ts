// The system wakes the app for this task with no screen, so it must be defined before anything renders.
import './src/platform/location-task';
import { registerRootComponent } from 'expo';
import { App } from './src/App';

registerRootComponent(App);
