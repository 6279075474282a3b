import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';

import { useLoadCamera } from '../hooks/useLoadCamera';
import { Viewfinder } from './Viewfinder';

/** The button that opens the camera, and then the camera, until it has read a code. */
export function Scanner({ onCode }: { onCode: (code: string) => void }): ReactNode {
  const { t } = useTranslation();
  const camera = useLoadCamera();
  const [unavailable, setUnavailable] = useState(false);

  function open(): void {
    Keyboard.dismiss();
    setUnavailable(false);
    camera.mutate();
  }

  return (
    <>
      {camera.data && (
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
      )}
      <Button
        kind="outline"
        icon={camera.data ? 'close' : 'qrcode-scan'}
        label={t(camera.data ? 'join.scan.stop' : 'join.scan.start')}
        busy={camera.isPending}
        onPress={camera.data ? camera.reset : open}
      />
      {unavailable && <Banner icon="camera-off-outline" text={t('join.scan.noCamera')} />}
      {camera.isError && <Banner text={t('common.errors.unreachable')} />}
    </>
  );
}
