import '@/i18n/i18n';

import { QueryClientProvider } from '@tanstack/react-query';
import { type ComponentType, type ReactNode, useState } from 'react';

import { CrashBoundary } from '@/features/crashes/components/CrashBoundary';
import { ProjectSync } from '@/features/project/components/ProjectSync';
import { createCache } from '@/services/cache/client';
import { type Services, ServicesContext } from '@/services/services';

import { Look } from './Look';
import { Navigation } from './Navigation';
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

/** The whole app over the services that an entry point hands in. */
export function createApp(services: Services): ComponentType {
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
