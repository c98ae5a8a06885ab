import { useImperativeHandle, useLayoutEffect, useRef, type ReactElement, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

/** All that FlashList reads of a cell in a browser. */
type CellSize = Record<'clientWidth' | 'clientHeight', number>;

const UNMEASURED_HEIGHT = 80;

export function ListCell({
  ref,
  onLayout,
  ...cell
}: ViewProps & { ref?: Ref<CellSize> }): ReactElement {
  // Under another screen a row measures zero. FlashList would learn that rows have no height, and
  // then draw all of them or none, so a hidden row keeps the height that it had.
  const element = useRef<View & CellSize>(null);
  const lastHeight = useRef(UNMEASURED_HEIGHT);
  useImperativeHandle(ref, () => ({
    get clientWidth() {
      return element.current?.clientWidth ?? 0;
    },
    get clientHeight() {
      return (lastHeight.current = element.current?.clientHeight || lastHeight.current);
    },
  }));

  // A browser reports a row's size a moment late. If the list has shrunk meanwhile, FlashList's
  // handler of that earlier moment throws, so the present one is called.
  const present = useRef(onLayout);
  useLayoutEffect(() => {
    present.current = onLayout;
  });
  return <View {...cell} ref={element} onLayout={(event) => present.current?.(event)} />;
}
