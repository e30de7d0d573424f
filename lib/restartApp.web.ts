/** Loads Home rather than the current address, which may be the screen that failed. */
export async function restartApp(): Promise<void> {
  location.assign('/');
}
