type SignOutHook = () => unknown;

const hooks: SignOutHook[] = [];

/** Call once, at the top level of the module that owns a cache. */
export function onSignOut(wipe: SignOutHook): void {
  hooks.push(wipe);
}

/** One failing hook does not keep the others from wiping. */
export async function runSignOutHooks(): Promise<void> {
  await Promise.allSettled(hooks.map(async (wipe) => wipe()));
}
