import { parseJoinCode } from '@quorate/core';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/Text';

import type { Camera } from '../camera';

interface ViewfinderProps {
  camera: Camera;
  onCode: (code: string) => void;
  onUnavailable: () => void;
}

export function Viewfinder({ camera, onCode, onUnavailable }: ViewfinderProps): ReactNode {
  const { t } = useTranslation();
  const { CameraView, useCameraPermissions } = camera;
  const [permission] = useCameraPermissions({ request: true });
  // In a browser the camera keeps calling its first handler, so that only sets state.
  const [scanned, setScanned] = useState('');
  const { code } = parseJoinCode(scanned);
  const refused = permission?.granted === false;

  const report = useEffectEvent(() => (code ? onCode(code) : onUnavailable()));
  useEffect(() => {
    if (code || refused) report();
  }, [code, refused]);

  const foreign = scanned !== '' && !code;
  return (
    <View className="items-center gap-3">
      <View className="aspect-square w-full max-w-[300px] overflow-hidden rounded-card bg-qr-ink">
        {permission?.granted && (
          <CameraView
            style={{ flex: 1 }}
            facing="back"
            barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
            onBarcodeScanned={({ data }) => setScanned(data)}
            onMountError={onUnavailable}
          />
        )}
        <View className="absolute inset-10 rounded-card border-2 border-on-brand" />
      </View>
      <Text
        role="status"
        variant="small"
        tone={foreign ? 'danger' : 'muted'}
        className="text-center">
        {t(foreign ? 'join.scan.foreign' : 'join.scan.aim')}
      </Text>
    </View>
  );
}
