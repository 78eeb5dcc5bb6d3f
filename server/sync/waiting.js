// The requests that devices hold open until their account changes.

export function createWaitingRoom() {
  /** @type {Map<string, Set<() => void>>} */
  const byAccount = new Map();

  /** @param {string} userId */
  const wake = (userId) => byAccount.get(userId)?.forEach((leave) => leave());

  return {
    wake,
    wakeAll: () => [...byAccount.keys()].forEach(wake),

    /**
     * `woken` resolves when the account changes, when the time is up, or on `leave`.
     * @param {string} userId
     * @param {number} ms
     */
    enter(userId, ms) {
      const waiting = byAccount.get(userId) ?? new Set();
      let resolve = () => {};
      /** @type {Promise<void>} */
      const woken = new Promise((settle) => (resolve = settle));
      const timer = setTimeout(leave, ms);
      function leave() {
        clearTimeout(timer);
        if (waiting.delete(leave) && waiting.size === 0) byAccount.delete(userId);
        resolve();
      }
      byAccount.set(userId, waiting.add(leave));
      return { woken, leave };
    },
  };
}
