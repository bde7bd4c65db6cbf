import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/ui/tokens/metrics';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { rowStyle } from './row-style';

type Props = { label: string; value: ReactNode; detail?: string; icon?: IconName };

export function KeyValueRow({ label, value, detail, icon }: Props) {
  return (
    <View accessible style={[rowStyle, styles.row]}>
      {icon && <Icon name={icon} color="accent" />}
      <AppText color="textSecondary">{label}</AppText>
      <View style={styles.value}>
        {!!detail && (
          <AppText variant="caption" color="textSecondary">
            {detail}
          </AppText>
        )}
        {typeof value === 'string' ? (
          <AppText variant="label" align="right">
            {value}
          </AppText>
        ) : (
          value
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', alignContent: 'center', rowGap: spacing.xs },
  value: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.lg,
  },
});
