export type SignOutHook = () => unknown;

let hooks: readonly SignOutHook[] = [];

/** Called once at start with the list in `sign-out-wipes.ts`, which may import the features. */
export function setSignOutHooks(all: readonly SignOutHook[]): void {
  hooks = all;
}

/** One failing hook does not keep the others from wiping. */
export async function runSignOutHooks(): Promise<void> {
  await Promise.allSettled(hooks.map(async (wipe) => wipe()));
}
