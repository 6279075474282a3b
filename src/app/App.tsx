import '@/i18n/i18n';

import { QueryClientProvider } from '@tanstack/react-query';
import { type ComponentType, type ReactNode, useState } from 'react';

import { CrashBoundary } from '@/features/crashes/components/CrashBoundary';
import { ProjectSync } from '@/features/project/components/ProjectSync';
import { createCache } from '@/services/cache/client';
import { type Services, ServicesContext } from '@/services/services';

import { configureListRendering } from './listRendering';
import { Look } from './Look';
import { Navigation } from './Navigation';
import { preloadIconFont } from './preloadIconFont';
import { useStartup } from './useStartup';

function Started(): ReactNode {
  return (
    useStartup() && (
      <>
        <ProjectSync />
        <Navigation />
      </>
    )
  );
}

/** Creates the root component, with the `services` that the entry point provides. */
export function createApp(services: Services): ComponentType {
  configureListRendering();
  preloadIconFont();
  return function App(): ReactNode {
    const [cache] = useState(createCache);
    return (
      <ServicesContext value={services}>
        <QueryClientProvider client={cache}>
          <Look>
            <CrashBoundary>
              <Started />
            </CrashBoundary>
          </Look>
        </QueryClientProvider>
      </ServicesContext>
    );
  };
}
