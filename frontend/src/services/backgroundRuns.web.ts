/** A closed page runs nothing. */
export async function runInBackground(): Promise<void> {}
