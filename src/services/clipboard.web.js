/** @type {typeof import('./clipboard').copyText} */
export const copyText = (text) => navigator.clipboard.writeText(text);
