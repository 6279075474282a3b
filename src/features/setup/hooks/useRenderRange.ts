import { useState } from 'react';

import { type Window, windowAt } from '../layout';

/** The stretch of a long axis to draw, and the function to tell of each scroll along it. */
export function useWindow({
  start,
  inView,
  size,
  spare,
}: {
  start: number;
  inView: number;
  size: number;
  spare: number;
}): [Window, (offset: number) => void] {
  const [offset, setOffset] = useState(0);
  const at = (scrolled: number): Window => windowAt(scrolled - start, inView, size, spare);
  return [at(offset), (next) => setOffset((last) => (Math.abs(next - last) < size ? last : next))];
}
