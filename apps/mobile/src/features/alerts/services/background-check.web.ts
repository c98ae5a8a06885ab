export const setBackgroundCheck: (running: boolean) => Promise<void> = async () => {};
