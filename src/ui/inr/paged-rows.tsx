import { useState, type ReactElement } from 'react';

import { Button } from '@/ui/primitives/button';
import { RowGroup } from '@/ui/primitives/row-group';

const FIRST_PAGE_SIZE = 5;
const PAGE_SIZE = 20;

type Props<Item> = {
  items: Item[];
  moreLabel: string;
  /** Must return an element with a key. */
  renderItem: (item: Item) => ReactElement;
};

/** Shows the first rows of a long list, so that the section below it stays within reach. */
export function PagedRows<Item>({ items, moreLabel, renderItem }: Props<Item>) {
  const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_SIZE);
  return (
    <>
      <RowGroup>{items.slice(0, visibleCount).map(renderItem)}</RowGroup>
      {visibleCount < items.length && (
        <Button
          label={moreLabel}
          variant="text"
          size="small"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
