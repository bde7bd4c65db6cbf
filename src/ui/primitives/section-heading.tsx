import { StyleSheet, View } from 'react-native';

import { controlSize, spacing } from '@/ui/tokens/metrics';

import { AppText } from './app-text';
import type { ButtonAction } from './button';
import { Touchable } from './touchable';

type Props = { title: string; detail?: string; isAccented?: boolean; action?: ButtonAction };

export function SectionHeading({ title, detail, isAccented, action }: Props) {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="headline" color={isAccented ? 'accent' : 'textPrimary'}>
        {title}
      </AppText>
      {!!detail && (
        <AppText variant="caption" color="textSecondary">
          {detail}
        </AppText>
      )}
      {action && (
        <Touchable
          aria-label={action.accessibilityLabel ?? action.label}
          onPress={() => action.onPress()}
          style={styles.action}
        >
          <AppText variant="captionStrong" color="accent">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginTop: spacing.sm,
  },
  // The negative margin keeps the full touch target without making the heading taller.
  action: {
    minHeight: controlSize.small,
    minWidth: controlSize.small,
    marginVertical: -spacing.md,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
