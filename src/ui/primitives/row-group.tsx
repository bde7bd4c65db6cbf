import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { radius } from '@/ui/tokens/metrics';
import { createStyles } from '@/ui/tokens/theme';

import { Divider } from './divider';

/** A card with a divider between each pair of children. */
export function RowGroup({ children }: PropsWithChildren) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, shadow }) => ({
  group: { borderRadius: radius.card, backgroundColor: colors.surface, ...shadow },
}));
