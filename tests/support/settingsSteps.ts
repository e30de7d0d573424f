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
