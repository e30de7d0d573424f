import { useIsFocused } from '@react-navigation/native';
import { CameraView, type BarcodeSettings } from 'expo-camera';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { fixedColors, radii } from '@/constants/theme';
import { prepareQrDecoder } from '@/lib/qrDecoder';

type QrScannerProps = {
  hasPermission: boolean;
  /** Called repeatedly while a QR code is in view. */
  onScan: (text: string) => void;
  /** Must be stable. */
  onError: () => void;
};

const SCANNER_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };
const FRAME_PATH =
  'M15 30v-9a6 6 0 0 1 6-6h9M70 15h9a6 6 0 0 1 6 6v9M85 70v9a6 6 0 0 1-6 6h-9M30 85h-9a6 6 0 0 1-6-6v-9';

/** Extends past the view box, so that it dims a viewfinder of any aspect ratio. */
const MASK_PATH =
  'M-500-500h1100v1100h-1100zM21 15h58a6 6 0 0 1 6 6v58a6 6 0 0 1-6 6h-58a6 6 0 0 1-6-6v-58a6 6 0 0 1 6-6z';

export function QrScanner({ hasPermission, onScan, onError }: QrScannerProps) {
  const isFocused = useIsFocused();
  const [isDecoderReady, setIsDecoderReady] = useState(false);

  useEffect(() => {
    prepareQrDecoder().then(() => setIsDecoderReady(true), onError);
  }, [onError]);

  return (
    <View aria-hidden style={styles.viewfinder}>
      {/* A covered screen stays mounted, and would keep the camera on. */}
      {hasPermission && isDecoderReady && isFocused && (
        <CameraView
          testID="qr-camera"
          facing="back"
          barcodeScannerSettings={SCANNER_SETTINGS}
          onBarcodeScanned={({ data }) => onScan(data)}
          onMountError={onError}
          style={StyleSheet.absoluteFill}
        />
      )}
      <Svg
        viewBox="0 0 100 100"
        width="100%"
        height="100%"
        style={StyleSheet.absoluteFill}
      >
        <Path d={MASK_PATH} fill={fixedColors.coverChip} fillRule="evenodd" />
        <Path
          d={FRAME_PATH}
          fill="none"
          stroke={fixedColors.lilac}
          strokeWidth={1.4}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flexGrow: 1,
    minHeight: 260,
    borderRadius: radii.hero,
    overflow: 'hidden',
    backgroundColor: fixedColors.ink,
  },
});
