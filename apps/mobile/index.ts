import './src/lib/zod-setup';
import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { startCrashReports } from './src/lib/crash-reports';
import { followOtherTabs } from './src/lib/session';
import { setSignOutHooks } from './src/lib/sign-out-hooks';
import { signOutWipes } from './src/sign-out-wipes';

void startCrashReports();
setSignOutHooks(signOutWipes);
followOtherTabs();
registerRootComponent(App);
