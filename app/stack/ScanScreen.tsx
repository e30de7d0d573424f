import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeEntry } from '@/components/join/CodeEntry';
import { CameraProblemBanner } from '@/components/scan/CameraProblemBanner';
import { QrScanner } from '@/components/scan/QrScanner';
import { useCameraAccess } from '@/components/scan/useCameraAccess';
import { AppScreen } from '@/components/shell/AppScreen';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import {
  parseInvitationQr,
  type InvitationKey,
} from '@/domain/invitation/invitationLinks';
import type { RouteProps } from '@/types/routes';

export function ScanScreen({ navigation }: RouteProps<'Scan'>) {
  const { t } = useTranslation();
  const { access, requestAccess } = useCameraAccess();
  const [hasCameraError, setHasCameraError] = useState(false);
  const [isForeignCode, setIsForeignCode] = useState(false);
  const [typedText, setTypedText] = useState('');
  const hasScannedInvitation = useRef(false);
  const reportCameraError = useCallback(() => setHasCameraError(true), []);
  const cameraState = hasCameraError ? 'unavailable' : access;

  function openInvitation(key: InvitationKey) {
    if (key.kind === 'code') navigation.replace('Join', { code: key.code });
    else navigation.replace('Claim', { token: key.token });
  }

  function handleScan(text: string) {
    if (hasScannedInvitation.current) return;
    const key = parseInvitationQr(text);
    setIsForeignCode(key === null);
    if (key === null) return;
    hasScannedInvitation.current = true;
    openInvitation(key);
  }

  function retryCamera() {
    setHasCameraError(false);
    void requestAccess();
  }

  if (cameraState !== 'pending' && cameraState !== 'granted') {
    return (
      <CodeEntry
        header={
          <CameraProblemBanner problem={cameraState} onRetry={retryCamera} />
        }
        text={typedText}
        onChangeText={setTypedText}
        onSubmit={openInvitation}
      />
    );
  }

  return (
    <AppScreen
      title={t('join.scan.title')}
      footer={
        <Button
          label={t('join.scan.typeCode')}
          icon="hash"
          variant="secondary"
          onPress={() => navigation.replace('Join')}
        />
      }
    >
      <QrScanner
        hasPermission={cameraState === 'granted'}
        onScan={handleScan}
        onError={reportCameraError}
      />
      {isForeignCode ? (
        <Banner tone="danger" message={t('join.scan.foreignCode')} />
      ) : (
        <Banner icon="maximize" message={t('join.scan.instruction')} />
      )}
    </AppScreen>
  );
}
