/** For clean-up that the next maintenance repeats. A failure loses nothing, so the user is not told. */
export async function runBestEffort(work: () => Promise<void>): Promise<void> {
  try {
    await work();
  } catch (error) {
    console.warn('log maintenance failed', error);
  }
}
