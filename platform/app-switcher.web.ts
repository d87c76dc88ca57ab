/** A browser has no app switcher to tell. */
export async function hideFromAppSwitcher(_hidden: boolean): Promise<void> {}
