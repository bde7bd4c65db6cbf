import { View } from 'react-native';

import { controlSize, radius } from '@/ui/tokens/metrics';

import { Column } from './flex';
import { RowGroup } from './row-group';
import { rowStyle } from './row-style';
import { Skeleton } from './skeleton';

type Props = { accessibilityLabel: string; rowCount?: number };

export function SkeletonList({ accessibilityLabel, rowCount = 4 }: Props) {
  return (
    <View accessible role="progressbar" aria-label={accessibilityLabel} aria-busy>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={rowStyle}>
            <Skeleton
              width={controlSize.small}
              height={controlSize.small}
              radius={radius.capsule}
            />
            <Column gap="sm" isFlexible>
              <Skeleton width={index % 2 === 0 ? '60%' : '75%'} height={14} />
              <Skeleton width="40%" height={10} />
            </Column>
          </View>
        ))}
      </RowGroup>
    </View>
  );
}
