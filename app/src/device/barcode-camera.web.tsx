import { type FC, useEffect, useState } from 'react';

import type { BarcodeCameraProps, CameraAccess } from './types';

// The preview does not scan: it never reports "granted", so the screen offers manual entry.

export const canOpenSettings: boolean = false;

/** A page cannot open the browser's settings. */
export function openCameraSettings(): void {}

export function useCameraAccess(): CameraAccess {
  const [access, setAccess] = useState<CameraAccess>('asking');
  useEffect(() => {
    navigator.permissions.query({ name: 'camera' }).then(
      ({ state }) => setAccess(state === 'denied' ? 'denied' : 'absent'),
      () => setAccess('absent'),
    );
  }, []);
  return access;
}

export const BarcodeCamera: FC<BarcodeCameraProps> = () => null;
