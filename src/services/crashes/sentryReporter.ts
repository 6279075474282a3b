import * as Sentry from '@sentry/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { anonymise } from './anonymise';
import type { CrashReporter } from './types';

/** Starts Sentry, which from then on also catches the errors that nothing handles. */
export function startSentry(dsn: string): CrashReporter {
  Sentry.init({
    dsn,
    release: `quorate@${Constants.expoConfig?.version}`,
    initialScope: { tags: { system: Platform.OS } },
    beforeSend: anonymise,
    // The native SDKs send events and breadcrumbs of their own, which `beforeSend` never sees.
    enableNative: false,
    enableNativeNagger: false,
    // The defaults collect addresses, taps, console lines and the device's name.
    defaultIntegrations: false,
    integrations:
      Platform.OS === 'web'
        ? [Sentry.browserGlobalHandlersIntegration()]
        : [Sentry.reactNativeErrorHandlersIntegration(), Sentry.createReactNativeRewriteFrames()],
    sendClientReports: false,
  });

  return {
    reportCrash: (error) => void Sentry.captureException(error),
    reportFailedCall: (route, failure) =>
      void Sentry.captureEvent({
        level: failure === 'internal' ? 'error' : 'warning',
        tags: { route, failure },
      }),
  };
}
