import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { IconButton } from '@/components/IconButton';
import { SoftCard } from '@/components/SoftCard';
import { Text } from '@/components/Text';
import { usePalette } from '@/theme/usePalette';

interface CodeCardProps {
  code: string;
  link: string;
  onCopy: () => void;
}

export function CodeCard({ code, link, onCopy }: CodeCardProps): ReactNode {
  const { t } = useTranslation();
  const { qrInk, qrPaper } = usePalette();
  const { width, height } = useWindowDimensions();
  // As large as lets eight of the widest letters keep to one line.
  const fontSize = Math.min(48, Math.floor((width - 48) / 9));
  // On a short screen the QR code gives way, so that the share button stays in view.
  const size = height < 680 ? 172 : 220;

  return (
    <SoftCard className="items-center px-2 py-5">
      <Text variant="tag" tone="muted" className="px-10 text-center">
        {t('join.share.code')}
      </Text>
      <Text
        selectable
        allowFontScaling={false}
        variant="display"
        tone="primary"
        style={{ fontSize, lineHeight: fontSize * 1.35, letterSpacing: fontSize / 10 }}>
        {code}
      </Text>
      <IconButton
        icon="content-copy"
        label={t('join.share.copyCode')}
        tone="primary"
        className="absolute right-1 top-1"
        onPress={onCopy}
      />
      <View
        accessible
        role="img"
        aria-label={t('join.share.qr')}
        className="mb-2 mt-1 overflow-hidden rounded-xl">
        <QRCode
          value={link}
          size={size}
          quietZone={size / 9}
          color={qrInk}
          backgroundColor={qrPaper}
        />
      </View>
      <Text variant="small" tone="muted" className="text-center">
        {t('join.share.scanHint')}
      </Text>
    </SoftCard>
  );
}
