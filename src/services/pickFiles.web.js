/** @type {typeof import('./pickFiles').withPickedFiles} */
export async function withPickedFiles(read) {
  const input = Object.assign(document.createElement('input'), { type: 'file', multiple: true });
  await new Promise((resolve) => Object.assign(input, { onchange: resolve, oncancel: resolve }).click());
  const files = Array.from(input.files ?? [], (file) => ({
    name: file.name,
    size: file.size,
    text: async () => new TextDecoder('utf-8', { fatal: true }).decode(await file.arrayBuffer()),
  }));
  if (files.length > 0) await read(files);
}
