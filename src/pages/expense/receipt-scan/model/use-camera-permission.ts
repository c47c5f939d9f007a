import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { getDevice } from '@/shared/device';

/** Asks once, and checks again on each return from the settings. Undefined until it is answered. */
export function useCameraPermission(): boolean | undefined {
  const [isGranted, setIsGranted] = useState<boolean>();

  useEffect(() => {
    const camera = getDevice().getCamera();
    void camera.requestPermission().then(setIsGranted);
    return focusManager.subscribe((isFocused) => {
      if (isFocused) void camera.hasPermission().then(setIsGranted);
    });
  }, []);

  return isGranted;
}
