import { registerRootComponent } from 'expo';

import App from '@/app/App';
import { registerLocationTask } from '@/services/sensors/locationTask';

registerLocationTask();
registerRootComponent(App);
