import { View } from 'react-native';

import { controlSize, radius, spacing } from '@/ui/tokens/metrics';
import { createStyles } from '@/ui/tokens/theme';

import { AppText } from './app-text';
import { Touchable } from './touchable';

type Props<Value> = {
  tabs: readonly {
    value: Value;
    label: string;
    hasIndicator?: boolean;
    accessibilityLabel?: string;
  }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedTabs<Value extends string>({ tabs, value, onChange }: Props<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {tabs.map((tab) => {
        const isSelected = tab.value === value;
        return (
          <Touchable
            key={tab.value}
            role="tab"
            aria-label={tab.accessibilityLabel ?? tab.label}
            aria-selected={isSelected}
            onPress={() => onChange(tab.value)}
            style={[styles.tab, isSelected && styles.selected]}
          >
            <AppText variant="captionStrong" color={isSelected ? 'textPrimary' : 'textSecondary'}>
              {tab.label}
            </AppText>
            {tab.hasIndicator && <View style={styles.indicator} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, shadow }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: radius.sheet,
    backgroundColor: colors.surfaceVariant,
  },
  tab: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: controlSize.small,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.panel,
  },
  selected: { backgroundColor: colors.surfaceSelected, ...shadow },
  indicator: { width: 8, height: 8, borderRadius: radius.capsule, backgroundColor: colors.accent },
}));
