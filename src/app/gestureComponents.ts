// The only users of Reanimated and Gesture Handler, which are four times the size of the screens
// and would delay the agenda's first render.
export { SheetOverlay } from '@/components/SheetOverlay';
export { WeekGrid } from '@/features/agenda/components/week/WeekGrid';
