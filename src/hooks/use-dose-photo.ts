import * as Linking from 'expo-linking';
import { useEffect, useState } from 'react';

import type { DosePhoto } from '@/services/services';

import { useServices } from './use-services';
import { useToast } from './use-toast';

/** Holds one photo from the camera, and deletes it when it is replaced or the screen closes. */
export function useDosePhoto() {
  const { camera } = useServices();
  const showToast = useToast();
  const [photo, setPhoto] = useState<DosePhoto>();
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  useEffect(() => () => photo?.discard(), [photo]);

  async function onCapture() {
    try {
      const result = await camera.capturePhoto();
      setIsCameraDenied(result.kind === 'denied');
      if (result.kind === 'captured') setPhoto(result.photo);
    } catch {
      showToast('The camera is not available. You can ask without a photo.', 'error');
    }
  }

  return {
    file: photo?.formPart,
    uri: photo?.dataUri,
    isCameraDenied,
    onCapture,
    onRemove: () => setPhoto(undefined),
    onOpenSettings: () => void Linking.openSettings(),
  };
}
