import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/ui/tokens/metrics';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { rowStyle } from './row-style';
import { useIsNarrow } from './use-is-narrow';

type Props = { label: string; value: ReactNode; detail?: string; icon?: IconName };

export function KeyValueRow({ label, value, detail, icon }: Props) {
  const isNarrow = useIsNarrow();
  return (
    <View accessible style={[rowStyle, styles.row]}>
      {icon && !isNarrow && <Icon name={icon} color="accent" />}
      <AppText color="textSecondary" style={styles.label}>
        {label}
      </AppText>
      <View style={styles.value}>
        {!!detail && (
          <AppText variant="caption" color="textSecondary">
            {detail}
          </AppText>
        )}
        {typeof value === 'string' ? <AppText variant="label">{value}</AppText> : value}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', alignContent: 'center', rowGap: spacing.xs },
  // The label takes the spare width, so a value that wraps starts its line under the label.
  label: { flexGrow: 1 },
  value: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
  },
});
