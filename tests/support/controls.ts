import escapeStringRegexp from 'escape-string-regexp';

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function getField(scope, label) {
  return scope.getByLabel(label, { exact: true });
}

/** Finds a control by the start of its name; a row's name continues with its details. */
export function getByLabelStart(scope, role, label) {
  return scope.getByRole(role, {
    name: new RegExp(`^${escapeStringRegexp(label)}`),
  });
}

/** The topmost sheet or dialog. */
export function getSheet(page) {
  return page.getByRole('dialog').last();
}

export function clickButton(scope, name) {
  return getButton(scope, name).click();
}

export function clickDialogButton(page, name) {
  return clickButton(page.getByRole('dialog'), name);
}

export function fillField(page, name, text) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** Closes the only sheet, or waits for the one with `title` and closes it. */
export async function closeSheet(page, t, title?) {
  const sheet = page.getByRole('dialog', { name: title });
  await clickButton(sheet, t('common.close'));
  await sheet.waitFor({ state: 'detached' });
}
