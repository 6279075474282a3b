import { gesturesBundle } from '@/app/bundles';

/** Open for as long as it is rendered. It is as tall as its content, which scrolls past the window. */
export const Sheet = gesturesBundle.createComponent(({ SheetOverlay }) => SheetOverlay, null);
