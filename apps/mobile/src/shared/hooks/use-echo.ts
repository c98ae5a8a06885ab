import { useLayoutEffect, useState } from 'react';

/**
 * Shows what the user just entered, for one render. A sheet's content gets its new props a render
 * late, and a native input that is handed its old value in between moves the cursor.
 */
export function useEcho<Value>(value: Value): [shown: Value, echo: (entered: Value) => void] {
  const [entered, setEntered] = useState<Value>();
  // eslint-disable-next-line react-hooks/set-state-in-effect -- It ends in the host's own render.
  useLayoutEffect(() => setEntered(undefined), [entered]);
  return [entered ?? value, setEntered];
}
