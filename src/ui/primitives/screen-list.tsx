import type { Ref } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

import { type Refresh, useScrollProps } from './screen-content';

type Props<Item> = FlatListProps<Item> & { refresh?: Refresh; ref?: Ref<FlatList<Item>> };

export function ScreenList<Item>({ refresh, ...listProps }: Props<Item>) {
  return <FlatList {...useScrollProps(refresh)} {...listProps} />;
}
