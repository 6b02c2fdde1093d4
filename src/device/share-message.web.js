/**
 * A browser without a share sheet copies the text instead.
 * @type {(title: string, text: string) => Promise<'shared' | 'copied'>}
 */
export async function shareMessage(title, text) {
  if (!navigator.share) {
    await navigator.clipboard.writeText(text);
    return 'copied';
  }
  try {
    await navigator.share({ title, text });
  } catch (error) {
    const wasClosed = error instanceof DOMException && error.name === 'AbortError';
    if (!wasClosed) throw error;
  }
  return 'shared';
}
