import { createContext, useContext } from 'react';

import type { OpenProject } from '../types';

export const ProjectContext = createContext<OpenProject | null>(null);

/** The active project. Every screen behind the project gate has one. */
export function useProject(): OpenProject {
  const project = useContext(ProjectContext);
  if (!project) throw new Error('useProject needs the project gate around it');
  return project;
}
