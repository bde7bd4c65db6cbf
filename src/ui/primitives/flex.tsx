import type { PropsWithChildren } from 'react';
import { type FlexStyle, View } from 'react-native';

import { spacing } from '@/ui/tokens/metrics';

type Props = PropsWithChildren<{
  gap?: keyof typeof spacing | 'none';
  align?: FlexStyle['alignItems'];
  isFlexible?: boolean;
}>;

type RowProps = Props & { justify?: FlexStyle['justifyContent']; isWrapping?: boolean };

const gaps = { ...spacing, none: 0 };

export function Column({ gap = 'md', align, isFlexible, children }: Props) {
  return (
    <View style={{ gap: gaps[gap], alignItems: align, flex: isFlexible ? 1 : undefined }}>
      {children}
    </View>
  );
}

export function Row({
  gap = 'sm',
  align = 'center',
  justify,
  isFlexible,
  isWrapping,
  children,
}: RowProps) {
  return (
    <View
      style={{
        flexDirection: 'row',
        flexWrap: isWrapping ? 'wrap' : 'nowrap',
        gap: gaps[gap],
        alignItems: align,
        justifyContent: justify,
        flex: isFlexible ? 1 : undefined,
      }}
    >
      {children}
    </View>
  );
}
