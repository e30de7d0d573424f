import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { radii } from '@/constants/theme';
import type { Coordinates } from '@/domain/venue/location';
import { useTheme } from '@/hooks/useTheme';

type MapPreviewProps = { pin: Coordinates };

type MapPinPickerProps = {
  pin: Coordinates | null;
  onChange: (pin: Coordinates) => void;
};

const STREET_LEVEL_SPAN = { latitudeDelta: 0.006, longitudeDelta: 0.006 };

/** A static map. Render it only if `canShowMap()`. */
export function MapPreview({ pin }: MapPreviewProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View
      accessible
      role="img"
      aria-label={t('venue.map')}
      style={[styles.frame, styles.preview]}
    >
      <MapView
        liteMode
        toolbarEnabled={false}
        region={{ ...pin, ...STREET_LEVEL_SPAN }}
        style={StyleSheet.absoluteFill}
      >
        <Marker coordinate={pin} pinColor={colors.primary} />
      </MapView>
    </View>
  );
}

/** A map on which a tap sets the pin. Render it only if `canShowMap()`. */
export function MapPinPicker({ pin, onChange }: MapPinPickerProps) {
  const { colors } = useTheme();

  function movePin({
    nativeEvent,
  }: {
    nativeEvent: { coordinate: Coordinates };
  }) {
    onChange(nativeEvent.coordinate);
  }

  return (
    <View style={[styles.frame, styles.picker]}>
      <MapView
        toolbarEnabled={false}
        initialRegion={pin ? { ...pin, ...STREET_LEVEL_SPAN } : undefined}
        onPress={movePin}
        // Google Maps reports a tap on a labeled business here instead of `onPress`.
        onPoiClick={movePin}
        style={StyleSheet.absoluteFill}
      >
        {pin && (
          <Marker
            draggable
            coordinate={pin}
            pinColor={colors.primary}
            onDragEnd={movePin}
          />
        )}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.md, overflow: 'hidden' },
  preview: { height: 160, pointerEvents: 'none' },
  picker: { height: 340 },
});
