import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';

import { useLoadCamera } from '../hooks/useLoadCamera';
import { Viewfinder } from './Viewfinder';

/** A button that opens the camera in a dialog, which closes once a code has been read. */
export function Scanner({ onCode }: { onCode: (code: string) => void }): ReactNode {
  const { t } = useTranslation();
  const camera = useLoadCamera();
  const [unavailable, setUnavailable] = useState(false);

  function openCamera(): void {
    Keyboard.dismiss();
    setUnavailable(false);
    camera.mutate();
  }

  return (
    <>
      {camera.data && (
        <Dialog
          title={t('join.scan.start')}
          dismissLabel={t('join.scan.stop')}
          onDismiss={camera.reset}>
          <Viewfinder
            camera={camera.data}
            onCode={(code) => {
              camera.reset();
              onCode(code);
            }}
            onUnavailable={() => {
              camera.reset();
              setUnavailable(true);
            }}
          />
        </Dialog>
      )}
      {unavailable && <Banner icon="camera-off-outline" text={t('join.scan.noCamera')} />}
      {camera.isError && <Banner text={t('common.errors.unreachable')} />}
      <Button
        kind="outline"
        icon="qrcode-scan"
        label={t('join.scan.start')}
        busy={camera.isPending}
        onPress={openCamera}
      />
    </>
  );
}
