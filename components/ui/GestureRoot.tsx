// Must enclose every ScrollView: on Android, one outside the root intercepts vertical drags.
export { GestureHandlerRootView as GestureRoot } from 'react-native-gesture-handler';
