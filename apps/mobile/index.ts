// Both screens and the background task need words.
import { explain } from '@bike/messages/explain';
import './src/state/language';
// The system wakes the app for this task with no screen, so it must be defined before anything renders.
import './src/platform/location-task';
// A file can be opened with the app while it runs like that, before any screen listens.
import './src/platform/opened-files';
import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { surviveUncaughtErrors } from './src/platform/uncaught-errors';
import { showToast } from './src/ui/toast';

surviveUncaughtErrors((error) => showToast(explain(error)));
registerRootComponent(App);
