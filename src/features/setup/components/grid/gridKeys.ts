import type { KeyboardEvent } from 'react';

const ARROW_STEPS: Record<string, [rowStep: number, columnStep: number]> = {
  ArrowUp: [-1, 0],
  ArrowDown: [1, 0],
  ArrowLeft: [0, -1],
  ArrowRight: [0, 1],
};

function getControls(row: Element): HTMLElement[] {
  return [...row.querySelectorAll<HTMLElement>('button, input')];
}

/** Moves a browser's focus on an arrow key. The children of `event.currentTarget` are the rows. */
export function focusAdjacentCell(event: KeyboardEvent): void {
  const steps = ARROW_STEPS[event.key];
  if (!steps || event.altKey || event.metaKey) return;
  event.preventDefault();

  const focusedCell = event.target as HTMLElement;
  const rows = [...event.currentTarget.children].map(getControls);
  const rowIndex = rows.findIndex((cells) => cells.includes(focusedCell));
  const columnIndex = rows[rowIndex]?.indexOf(focusedCell) ?? 0;
  const [rowStep, columnStep] = steps;
  rows[rowIndex + rowStep]?.[columnIndex + columnStep]?.focus();
}
