import './src/lib/zod-setup';
import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { startCrashReports } from './src/lib/crash-reports';
import { followOtherTabs } from './src/lib/session';

void startCrashReports();
followOtherTabs();
registerRootComponent(App);
