import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

// A browser reports a row's size a moment late. If the list has shrunk meanwhile, FlashList's
// handler of that earlier moment throws, so the present one is called.
function Cell({ onLayout, ...cell }: ViewProps): ReactElement {
  const present = useRef(onLayout);
  useLayoutEffect(() => {
    present.current = onLayout;
  });
  return <View {...cell} onLayout={(event) => present.current?.(event)} />;
}

/** A recycled list whose rows come and go while it shows. A tap on its tab scrolls it to the top. */
export function LiveList<Row>(props: FlashListProps<Row>): ReactElement {
  const list = useRef<FlashListRef<Row>>(null);
  useScrollToTop(list);
  return (
    <FlashList
      ref={list}
      CellRendererComponent={Cell}
      // Following the first row would hide what arrives above it.
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
