import { sha256 } from '@noble/hashes/sha2.js';

/** @param {Uint8Array} bytes */
const base64url = (bytes) =>
  btoa(String.fromCharCode(...bytes))
    .replace(/\+/g, '-')
    .replace(/\//g, '_')
    .replace(/[=]/g, '');

export const randomSecret = () => base64url(crypto.getRandomValues(new Uint8Array(32)));

/** @param {string} secret */
export const digestOf = (secret) => base64url(sha256(new TextEncoder().encode(secret)));
