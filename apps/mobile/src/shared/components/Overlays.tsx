import { createContext, use, useEffect, useId, type ReactElement, type ReactNode } from 'react';
import { create } from 'zustand';

// iOS presents a modal only from the one on top. So what must show above everything (the password
// prompt, a toast) is drawn inside the newest open sheet, or at the root when none is open.
const OverlayContent = createContext<ReactNode>(null);
const useOutlets = create<{ ids: string[] }>(() => ({ ids: [] }));

export function OverlayProvider({
  overlays,
  children,
}: {
  overlays: ReactNode;
  children: ReactNode;
}): ReactElement {
  const noSheetOpen = useOutlets(({ ids }) => ids.length === 0);
  return (
    <OverlayContent value={overlays}>
      {children}
      {noSheetOpen && overlays}
    </OverlayContent>
  );
}

export function OverlayOutlet(): ReactNode {
  const id = useId();
  const overlays = use(OverlayContent);
  const onTop = useOutlets(({ ids }) => ids.at(-1) === id);
  useEffect(() => {
    useOutlets.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useOutlets.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
  return onTop ? overlays : null;
}
