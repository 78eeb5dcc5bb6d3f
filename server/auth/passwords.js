import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { ApiError, rateLimited } from '../errors.js';

const WRONG_PASSWORDS_ALLOWED = 10;
const WRONG_PASSWORD_WINDOW_MS = 15 * 60_000;

/**
 * Argon2id, which is the library's default algorithm.
 * @param {string} password
 */
export const hashPassword = (password) =>
  hash(password, { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 });

export const wrongCredentials = () => new ApiError(401, 'invalid_credentials', 'Wrong email or password.');

export function createPasswordChecker() {
  // Checked when there is no account, so that the answer takes just as long.
  const decoy = hashPassword(randomUUID());
  /** @type {Map<string, { count: number, until: number }>} Oldest first. */
  const guesses = new Map();

  /** @param {string} email */
  function countGuess(email) {
    const now = Date.now();
    for (const [key, { until }] of guesses) {
      if (until > now) break;
      guesses.delete(key);
    }
    const tally = guesses.get(email) ?? { count: 0, until: now + WRONG_PASSWORD_WINDOW_MS };
    if (tally.count >= WRONG_PASSWORDS_ALLOWED) throw rateLimited(tally.until - now);
    tally.count += 1;
    guesses.set(email, tally);
    return tally;
  }

  return {
    /**
     * Throws unless the password is right.
     * @param {string} email
     * @param {string} password
     * @param {string | null | undefined} passwordHash
     */
    async check(email, password, passwordHash) {
      // Counted before the slow check, so that guesses made in parallel count too.
      const tally = countGuess(email);
      if (!(await verify(passwordHash ?? (await decoy), password))) throw wrongCredentials();
      tally.count -= 1;
      if (tally.count === 0) guesses.delete(email);
    },
    /** @param {string} email */
    forgetGuesses: (email) => guesses.delete(email),
  };
}
