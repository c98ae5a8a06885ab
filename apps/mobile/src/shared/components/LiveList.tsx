import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement } from 'react';
import { ListCell } from './ListCell';

/** A recycled list whose rows come and go while it shows. A tap on its tab scrolls it to the top. */
export function LiveList<Row>(props: FlashListProps<Row>): ReactElement {
  const list = useRef<FlashListRef<Row>>(null);
  useScrollToTop(list);
  return (
    <FlashList
      ref={list}
      CellRendererComponent={ListCell}
      // Following the first row would hide what arrives above it.
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
