import { Banner } from '@/ui/primitives/banner';
import { Button } from '@/ui/primitives/button';
import { ButtonRow } from '@/ui/primitives/button-row';
import { FieldFrame } from '@/ui/primitives/field-frame';

import { DosePhotoPreview } from './dose-photo';

type Props = {
  uri: string | undefined;
  isCameraDenied: boolean;
  onCapture: () => unknown;
  onRemove: () => void;
  onOpenSettings: () => void;
};

export function PhotoField({ uri, isCameraDenied, onCapture, onRemove, onOpenSettings }: Props) {
  return (
    <FieldFrame
      label="Photo of the prepared dose"
      requirement="optional"
      hint="Show the label and the amount. The photo does not stay on this phone."
    >
      {uri ? (
        <>
          <DosePhotoPreview uri={uri} />
          <ButtonRow>
            <Button label="Retake" variant="secondary" size="small" onPress={onCapture} />
            <Button
              label="Remove"
              accessibilityLabel="Remove the photo"
              variant="danger"
              size="small"
              onPress={onRemove}
            />
          </ButtonRow>
        </>
      ) : (
        <Button
          label="Take photo"
          icon="camera"
          variant="tonal"
          size="medium"
          onPress={onCapture}
        />
      )}
      {isCameraDenied && (
        <Banner
          tone="warning"
          title="Roundwell may not use the camera"
          message="Allow it in the phone’s settings, or ask without a photo."
          action={{ label: 'Open settings', onPress: onOpenSettings }}
        />
      )}
    </FieldFrame>
  );
}
