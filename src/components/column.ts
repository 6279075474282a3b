/** Classes that centre content at a readable width. Long lists put them on their container. */
export const COLUMN = 'w-full max-w-readable self-center px-4';

/** For the week and the grid, which take the room that a wide window has. */
export const WIDE_COLUMN = 'w-full max-w-wide self-center px-4';
