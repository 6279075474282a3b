import { NavigationContainer } from '@react-navigation/native';
import { type ReactNode, useContext, useMemo, useState } from 'react';

import { OverlayHost } from '@/components/OverlayHost';
import { NotificationCentre } from '@/features/notifications/components/NotificationCentre';
import { FarewellDialog } from '@/features/project/components/FarewellDialog';
import { useServices } from '@/services/services';
import { NAVIGATION_THEMES } from '@/theme/libraryThemes';
import { SchemeContext } from '@/theme/usePalette';

import { screensBundle } from './bundles';
import { createLinkingOptions } from './linking';
import { navigationRef } from './navigation';
import { RootStack } from './RootStack';

/** Long enough for the first screen's own calls to have a slow line to themselves. */
const PREFETCH_AFTER_MS = 1500;

export function Navigation(): ReactNode {
  const { serverUrl } = useServices();
  const linking = useMemo(() => createLinkingOptions(serverUrl), [serverUrl]);
  const [ready, setReady] = useState(false);

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={NAVIGATION_THEMES[useContext(SchemeContext)]}
      onReady={() => {
        setReady(true);
        setTimeout(screensBundle.load, PREFETCH_AFTER_MS);
      }}>
      <OverlayHost>
        <RootStack />
        <FarewellDialog />
        {ready && <NotificationCentre />}
      </OverlayHost>
    </NavigationContainer>
  );
}
