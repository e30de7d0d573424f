import escapeStringRegexp from 'escape-string-regexp';

/** Locates a row or tile, whose accessible name is its title followed by its subtitle. */
export function getRow(page, title, role = 'button') {
  return page.getByRole(role, {
    name: new RegExp(`^${escapeStringRegexp(title)} `),
  });
}

/** Fills in the one field of the sheet named `title` and submits it. */
export async function submitMessage(page, title, message, submitLabel = title) {
  const sheet = page.getByRole('dialog', { name: title });
  await sheet.getByRole('textbox').fill(message);
  await sheet.getByRole('button', { name: submitLabel, exact: true }).click();
}

export async function closeSheet(page, t, title) {
  const sheet = page.getByRole('dialog', { name: title });
  await sheet.getByRole('button', { name: t('common.close') }).click();
  await sheet.waitFor({ state: 'detached' });
}
