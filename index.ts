import { registerRootComponent } from 'expo';

import { createApp } from '@/app/App';
import { releaseServices } from '@/services/releaseServices';

registerRootComponent(createApp(releaseServices()));
