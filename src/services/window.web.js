/**
 * Resolves once this tab is the only one using the workspace, and holds it until the tab closes.
 * @param {() => void} onWaiting called when another tab has it
 * @returns {Promise<void>}
 */
export const claimWorkspace = (onWaiting) =>
  new Promise((resolve) => {
    const hold = () => new Promise(() => resolve());
    navigator.locks.request('workspace', { ifAvailable: true }, (lock) => {
      if (lock) return hold();
      onWaiting();
      return navigator.locks.request('workspace', hold);
    });
  });

/** Makes the browser ask before a reload or close, until the returned function is called. */
export function askBeforeClosing() {
  const ask = (/** @type {Event} */ event) => event.preventDefault();
  addEventListener('beforeunload', ask);
  return () => removeEventListener('beforeunload', ask);
}

/** Makes the next start begin at the Dashboard, and not at the screen in the address bar. */
export const forgetAddress = () => history.replaceState(null, '', '/');
