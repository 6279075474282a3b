import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withEntitlementsPlist,
  withGradleProperties,
  withPlugins,
} from 'expo/config-plugins';

const STORAGE_LIMIT_MB = 100;
const METRICS_BACKEND_SERVICE =
  'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';

/** expo-notifications always adds the push entitlement, but the app posts only local notifications. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

/**
 * On Android, expo-camera decodes QR codes with ML Kit, which uploads usage metrics to Google.
 * Without this service, the upload library finds no backend and discards them.
 */
const withoutScannerMetrics: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const otherServices = (application.service ?? []).filter(
      (service) => service.$['android:name'] !== METRICS_BACKEND_SERVICE
    );
    const removal = { $: { 'android:name': METRICS_BACKEND_SERVICE, 'tools:node': 'remove' } };
    application.service = [...otherServices, removal];
    return mod;
  });

/** AsyncStorage's default limit on Android, 6 MB, holds only three large projects. */
const withLargerStorage: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(STORAGE_LIMIT_MB)
    );
    return mod;
  });

/** The changes to the generated iOS and Android projects for which Expo's config has no field. */
const withNativeProjectChanges: ConfigPlugin = (config) =>
  withPlugins(config, [withoutPushEntitlement, withoutScannerMetrics, withLargerStorage]);

export default withNativeProjectChanges;
