/** Opens the browser's share sheet. Dismissing the sheet is not an error. */
export async function openWebShareSheet(data: ShareData): Promise<void> {
  try {
    await navigator.share(data);
  } catch (error) {
    const isDismissal = error instanceof DOMException && error.name === 'AbortError';
    if (!isDismissal) throw error;
  }
}
