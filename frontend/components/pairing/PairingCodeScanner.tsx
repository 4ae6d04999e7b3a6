import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBackHandler } from '../../hooks/useBackHandler';
import { useCameraAccess } from '../../hooks/useCameraAccess';
import { useIsForeground } from '../../hooks/useIsForeground';
import { parsePairingLink, type PairingLink } from '../../utils/pairingInput';
import { CameraBackground } from '../scanner/CameraBackground';
import { CameraNotice } from '../scanner/CameraNotice';
import { CameraUnavailable } from '../scanner/CameraUnavailable';
import { Viewfinder } from '../scanner/Viewfinder';
import { BackHeader, Button, Screen, type NoticeContent } from '../ui';

const NOTICES = {
  searching: {
    tone: 'accent',
    icon: 'qr-code-outline',
    title: 'Point at the pairing code',
    message: 'It is beside the device code on your organizer’s sheet.',
  },
  foreign_code: {
    tone: 'warning',
    icon: 'help-circle-outline',
    title: 'That is not a pairing code',
    message: 'Scan the QR code beside the device code on your organizer’s sheet.',
  },
  other_server: {
    tone: 'warning',
    icon: 'server-outline',
    title: 'That code is for another server',
    message: 'The scans on this device need a code for the same event.',
  },
} satisfies Record<string, NoticeContent>;

interface PairingCodeScannerProps {
  /** When set, a code for any other server is refused. */
  requiredServerUrl?: string;
  onRead(link: PairingLink): void;
  onClose(): void;
}

export function PairingCodeScanner({
  requiredServerUrl,
  onRead,
  onClose,
}: PairingCodeScannerProps) {
  const access = useCameraAccess();
  const isForeground = useIsForeground();
  const [noticeName, setNoticeName] = useState<keyof typeof NOTICES>('searching');
  const hasCamera = access.status === 'granted';
  useBackHandler(onClose);

  function handleRead(rawCode: string): void {
    const link = parsePairingLink(rawCode);
    if (!link) setNoticeName('foreign_code');
    else if (requiredServerUrl && link.serverUrl !== requiredServerUrl)
      setNoticeName('other_server');
    else onRead(link);
  }

  return (
    <View accessibilityViewIsModal onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
      <Screen
        header={<BackHeader title="Scan pairing code" onBack={onClose} />}
        background={
          hasCamera &&
          isForeground && (
            <CameraBackground
              facing="back"
              isTorchOn={false}
              onRead={handleRead}
              onError={access.markFailed}
            />
          )
        }
      >
        {hasCamera && (
          <>
            <Viewfinder />
            <CameraNotice {...NOTICES[noticeName]} />
          </>
        )}
        <CameraUnavailable access={access} subject="pairing codes and tickets">
          <Button label="Type the code" variant="secondary" onPress={onClose} />
        </CameraUnavailable>
      </Screen>
    </View>
  );
}
