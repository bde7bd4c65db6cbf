import { useState } from 'react';
import { Image, View } from 'react-native';

import { Icon } from '@/ui/primitives/icon';
import { Touchable } from '@/ui/primitives/touchable';
import { radius, spacing } from '@/ui/tokens/metrics';
import { createStyles } from '@/ui/tokens/theme';

import { PhotoViewer } from './photo-viewer';

export const PHOTO_HEIGHT = 180;

export function DosePhotoPreview({ uri }: { uri: string }) {
  const styles = useStyles();
  const [isEnlarged, setIsEnlarged] = useState(false);
  return (
    <>
      <Touchable
        aria-label="Enlarge the photo of the prepared dose"
        onPress={() => setIsEnlarged(true)}
        style={styles.frame}
      >
        <Image aria-hidden source={{ uri }} resizeMode="cover" style={styles.image} />
        <View style={styles.hint}>
          <Icon name="search" size={18} />
        </View>
      </Touchable>
      <PhotoViewer uri={uri} isVisible={isEnlarged} onClose={() => setIsEnlarged(false)} />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { overflow: 'hidden', borderRadius: radius.field, backgroundColor: colors.surfaceVariant },
  image: { height: PHOTO_HEIGHT },
  hint: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    padding: spacing.sm,
    borderRadius: radius.capsule,
    backgroundColor: colors.surface,
  },
}));
