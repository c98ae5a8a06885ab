import { create } from 'zustand';

/** The requests that wait for the password. They share one prompt. */
export const useStepUp = create<{ waiting: ((given: boolean) => void)[] }>(() => ({ waiting: [] }));

/** True once the server has accepted the password; false if the user gave up. */
export function askForPassword(): Promise<boolean> {
  return new Promise((resolve) =>
    useStepUp.setState(({ waiting }) => ({ waiting: [...waiting, resolve] })),
  );
}

export function settleStepUp(given: boolean): void {
  const { waiting } = useStepUp.getState();
  useStepUp.setState({ waiting: [] });
  waiting.forEach((resume) => resume(given));
}
