import { useState } from 'react';

import type { MediaPickerOptions, MediaPickerSource } from '@/shared/device';
import { showErrorToast } from '@/shared/lib/run-request';
import { pickImage, type LocalImage } from '@/shared/media-files';

interface PhotoPicker {
  pickPhoto(source: MediaPickerSource): void;
  isCameraDenied: boolean;
}

export function usePhotoPicker(
  onPicked: (image: LocalImage) => void,
  options?: MediaPickerOptions,
): PhotoPicker {
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  function pickPhoto(source: MediaPickerSource): void {
    pickImage(source, options).then((result) => {
      setIsCameraDenied(result.status === 'permissionDenied');
      if (result.status === 'picked') onPicked(result.image);
    }, showErrorToast);
  }

  return { pickPhoto, isCameraDenied };
}
