import { type PropsWithChildren, use } from 'react';
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { durationMs } from '@/ui/tokens/metrics';
import { useTheme } from '@/ui/tokens/theme';

import { useIsMotionReduced } from './use-is-motion-reduced';

import { ScreenOverlayContext } from './input-activity';

type Props = PropsWithChildren<{
  isVisible: boolean;
  position: 'bottom' | 'center';
  accessibilityLabel: string;
  onDismiss: () => void;
  onHidden?: () => void;
}>;

/**
 * The backdrop, animation and keyboard avoidance of sheets and dialogs. iOS presents one modal per
 * parent: render a second one among the first one's children, or open it from `onHidden`.
 */
export function ModalLayer({
  isVisible,
  position,
  accessibilityLabel,
  onDismiss,
  onHidden,
  children,
}: Props) {
  const { colors, isDark } = useTheme();
  const window = useWindowDimensions();
  const frame = useSafeAreaFrame();
  const screenOverlay = use(ScreenOverlayContext);
  const isSliding = !useIsMotionReduced() && position === 'bottom';
  return (
    <Modal
      isVisible={isVisible}
      aria-label={accessibilityLabel}
      onBackButtonPress={onDismiss}
      onBackdropPress={onDismiss}
      onAccessibilityEscape={onDismiss}
      onModalHide={() => onHidden?.()}
      animationIn={isSliding ? 'slideInUp' : 'fadeIn'}
      animationOut={isSliding ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={durationMs.entrance}
      animationOutTiming={durationMs.exit}
      backdropTransitionInTiming={durationMs.entrance}
      backdropTransitionOutTiming={durationMs.exit}
      backdropColor={colors.scrim}
      // Dark cards differ little from a dark dialog, so they need more dimming.
      backdropOpacity={isDark ? 0.75 : 0.5}
      // On Android the window's height can exclude the system bars, which the backdrop must cover.
      deviceHeight={Math.max(window.height, frame.height)}
      deviceWidth={window.width}
      useNativeDriver
      statusBarTranslucent
      style={styles.modal}
    >
      {/* The library's avoidKeyboard does nothing on Android, where edge-to-edge windows need it. */}
      <KeyboardAvoidingView behavior="padding" style={[styles.content, styles[position]]}>
        {children}
      </KeyboardAvoidingView>
      {screenOverlay}
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  content: { flex: 1, pointerEvents: 'box-none' },
  bottom: { justifyContent: 'flex-end' },
  center: { justifyContent: 'center' },
});
