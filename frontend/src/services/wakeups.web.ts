/** Calls back when the page is shown again or the connection returns. */
export function onWake(listener: () => void): () => void {
  const subscription = new AbortController();
  const options = { signal: subscription.signal };
  window.addEventListener("online", listener, options);
  document.addEventListener("visibilitychange", () => !document.hidden && listener(), options);
  return () => subscription.abort();
}
