const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 60_000;

/**
 * The jitter keeps devices from all returning at once after an outage.
 * @param {number} failures so far, in a row
 */
export const retryDelay = (failures) =>
  Math.min(FIRST_RETRY_MS * 2 ** failures * (0.5 + Math.random() / 2), LONGEST_RETRY_MS);
