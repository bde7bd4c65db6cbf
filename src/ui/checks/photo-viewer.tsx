import { use } from 'react';
import { Modal, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/ui/primitives/button';
import { ButtonRow } from '@/ui/primitives/button-row';
import { ScreenOverlayContext } from '@/ui/primitives/input-activity';
import { screenPadding, spacing } from '@/ui/tokens/metrics';
import { createStyles } from '@/ui/tokens/theme';

const MAX_SCALE = 6;
const BUTTON_SCALE = 2.5;

type Props = { uri: string; isVisible: boolean; onClose: () => void };

export function PhotoViewer({ isVisible, ...content }: Props) {
  const screenOverlay = use(ScreenOverlayContext);
  return (
    <Modal
      aria-label="Photo of the prepared dose"
      visible={isVisible}
      animationType="fade"
      statusBarTranslucent
      onRequestClose={content.onClose}
    >
      <ZoomablePhoto {...content} />
      {screenOverlay}
    </Modal>
  );
}

function ZoomablePhoto({ uri, onClose }: Omit<Props, 'isVisible'>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
  });
  const pan = Gesture.Pan().onChange(({ changeX, changeY }) => {
    const { x, y } = offset.get();
    offset.set(scale.get() > 1 ? { x: x + changeX, y: y + changeY } : { x: 0, y: 0 });
  });
  const transform = useAnimatedStyle(() => ({
    transform: [
      { translateX: offset.get().x },
      { translateY: offset.get().y },
      { scale: scale.get() },
    ],
  }));

  function toggleZoom() {
    offset.set({ x: 0, y: 0 });
    scale.set(withTiming(scale.get() > 1 ? 1 : BUTTON_SCALE));
  }

  // On Android a modal is a window of its own, outside the app's gesture root.
  return (
    <GestureHandlerRootView style={styles.screen}>
      <GestureDetector gesture={Gesture.Simultaneous(pinch, pan)}>
        <View style={styles.viewport}>
          <Animated.Image
            aria-label="Photo of the prepared dose"
            source={{ uri }}
            resizeMode="contain"
            style={[styles.image, transform]}
          />
        </View>
      </GestureDetector>
      <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.lg }]}>
        <ButtonRow>
          <Button label="Zoom" icon="search" variant="secondary" onPress={toggleZoom} />
          <Button label="Close" onPress={onClose} />
        </ButtonRow>
      </View>
    </GestureHandlerRootView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  viewport: { flex: 1, overflow: 'hidden' },
  image: { flex: 1 },
  footer: { paddingHorizontal: screenPadding, paddingTop: spacing.md },
}));
