import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, screenPadding, spacing } from '@/ui/tokens/metrics';
import { createStyles, getScrollEdgeFade } from '@/ui/tokens/theme';

import { AppText } from './app-text';
import { Button } from './button';
import { ButtonRow } from './button-row';
import { DISCARD_QUESTION } from './discard-dialog';
import { Column } from './flex';
import { IconButton } from './icon-button';
import { ModalLayer } from './modal-layer';
import { TitleBlock } from './title-block';
import { ModalToast } from './toast';

type Props = PropsWithChildren<{
  isVisible: boolean;
  title: string;
  subtitle?: string;
  footer?: ReactNode;
  /** If true, dismissing the sheet asks first. */
  hasUnsavedInput?: boolean;
  onClose: () => void;
  onHidden?: () => void;
}>;

export function BottomSheet({
  isVisible,
  title,
  subtitle,
  footer,
  hasUnsavedInput,
  onClose,
  onHidden,
  children,
}: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function closeSheet() {
    setIsConfirmingDiscard(false);
    onClose();
  }
  // A tap on the backdrop while a saved sheet slides away must not question its next opening.
  function handleHidden() {
    setIsConfirmingDiscard(false);
    onHidden?.();
  }

  const requestClose = hasUnsavedInput ? () => setIsConfirmingDiscard(true) : closeSheet;

  return (
    <ModalLayer
      isVisible={isVisible}
      position="bottom"
      accessibilityLabel={title}
      onDismiss={requestClose}
      onHidden={handleHidden}
    >
      <View
        style={[styles.sheet, { marginTop: insets.top + spacing.lg, paddingBottom: insets.bottom }]}
      >
        <View style={styles.header}>
          <Column isFlexible>
            <TitleBlock title={title} subtitle={subtitle} variant="title" />
          </Column>
          <IconButton icon="close" accessibilityLabel="Close" onPress={requestClose} />
        </View>
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {isConfirmingDiscard ? (
          <View style={styles.footer}>
            <AppText role="alert" variant="headline" align="center">
              {DISCARD_QUESTION}
            </AppText>
            <ButtonRow>
              <Button label="Discard" variant="danger" onPress={closeSheet} />
              <Button label="Keep editing" onPress={() => setIsConfirmingDiscard(false)} />
            </ButtonRow>
          </View>
        ) : (
          footer && (
            <View style={styles.footer}>
              <ModalToast />
              {footer}
            </View>
          )
        )}
      </View>
    </ModalLayer>
  );
}

const useStyles = createStyles(({ colors }) => ({
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: screenPadding,
    paddingRight: spacing.sm,
    paddingTop: spacing.xl,
    paddingBottom: spacing.md,
  },
  content: { gap: spacing.lg, paddingHorizontal: screenPadding, paddingBottom: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: screenPadding,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
    ...getScrollEdgeFade(colors.surface),
  },
}));
