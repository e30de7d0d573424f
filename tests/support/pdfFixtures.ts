/** Returns `byteCount` bytes that start with the PDF signature and `marker`. */
export function createPdfBuffer(marker = 'menu', byteCount = 200) {
  const buffer = Buffer.alloc(byteCount, 0xe9);
  buffer.write(`%PDF-1.4\n% ${marker}\n`);
  return buffer;
}

/** Answers the file chooser that `button` opens in a browser test. */
export async function chooseFile(button, name, buffer) {
  const chooserPromise = button.page().waitForEvent('filechooser');
  await button.click();
  const chooser = await chooserPromise;
  await chooser.setFiles({ name, mimeType: 'application/pdf', buffer });
}
