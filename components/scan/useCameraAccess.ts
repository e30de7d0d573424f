import { useCameraPermissions, type PermissionResponse } from 'expo-camera';
import { useEffect } from 'react';
import { AppState } from 'react-native';

/** `blocked` means that only the system settings can grant the permission. */
export type CameraAccess = 'pending' | 'granted' | 'denied' | 'blocked';

function toCameraAccess(permission: PermissionResponse | null): CameraAccess {
  if (permission === null) return 'pending';
  if (permission.granted) return 'granted';
  return permission.canAskAgain ? 'denied' : 'blocked';
}

/** Requests the camera permission on mount, and reads it again on return from the system settings. */
export function useCameraAccess() {
  const [permission, requestAccess, refreshPermission] = useCameraPermissions({
    request: true,
  });
  const access = toCameraAccess(permission);

  useEffect(() => {
    if (access !== 'blocked') return;
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void refreshPermission();
    });
    return () => subscription.remove();
  }, [access, refreshPermission]);

  return { access, requestAccess };
}
