// Importing react-native-maps crashes a browser, where `canShowMap()` is always false.

export function MapPreview() {
  return null;
}

export function MapPinPicker() {
  return null;
}
