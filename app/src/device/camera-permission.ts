import { Camera } from 'react-native-vision-camera';

export function hasCameraPermission(): boolean {
  return Camera.getCameraPermissionStatus() === 'granted';
}

/** Asks whatever the status, since Android reports "denied" before it has ever asked. */
export async function askForCamera(): Promise<boolean> {
  if (hasCameraPermission()) return true;
  // The request rejects when Android has no activity to show it in.
  return (await Camera.requestCameraPermission().catch(() => 'denied')) === 'granted';
}
