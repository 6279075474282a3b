import { createLazyBundle } from './lazyBundle';

/** Lets the first screen of `screensBundle` paint before the gesture libraries run. */
const GESTURES_PREFETCH_DELAY_MS = 100;

export const screensBundle = createLazyBundle(() => import('./laterScreens'));
export const gesturesBundle = createLazyBundle(() => import('./gestureComponents'));

screensBundle.addLoadListener(() => setTimeout(gesturesBundle.load, GESTURES_PREFETCH_DELAY_MS));
