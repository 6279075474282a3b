import type { Colour } from './model';

/** Neighbours differ as much as they can, and the app's own violet comes last. */
const HANDING_ORDER: Colour[] = [
  'blue',
  'teal',
  'pink',
  'amber',
  'green',
  'slate',
  'orange',
  'violet',
];

/** The least used colour, for a new commission. */
export function nextColour(used: readonly Colour[]): Colour {
  const uses = (colour: Colour): number => used.filter((other) => other === colour).length;
  return HANDING_ORDER.reduce((best, colour) => (uses(colour) < uses(best) ? colour : best));
}
