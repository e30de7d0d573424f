/** Blocks the transitions in `page`, which React schedules through a MessageChannel. */
export function blockBackgroundRenders(page) {
  return page.evaluate(() => {
    MessagePort.prototype.postMessage = () => undefined;
  });
}
