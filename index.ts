import { registerRootComponent } from 'expo';

import { createApp } from '@/app/App';
import { keepAppInstalled } from '@/app/installedApp';
import { watchRegionalSettings } from '@/app/watchRegionalSettings';
import { catchUp } from '@/features/notifications/catchUp';
import { runInBackground } from '@/services/push/backgroundTask';
import { releaseServices } from '@/services/releaseServices';

const services = releaseServices();

if (services.platform === 'web') {
  keepAppInstalled();
} else {
  watchRegionalSettings();
  runInBackground(() => catchUp(services)).catch(services.crashes.reportCrash);
}

registerRootComponent(createApp(services));
