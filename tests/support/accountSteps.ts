import { readDeviceUser } from './invitations';
import { signInDevice } from './scenario';
import { fillField } from './controls';

/** Opens `path` on a new device where `user` is signed in. */
export async function openAsUser(openDevice, user, path, deviceOptions = {}) {
  const page = await openDevice(deviceOptions);
  await signInDevice(page, user);
  await page.goto(path);
  return page;
}

export async function fillLogin(page, t, { email, password }) {
  await fillField(page, t('auth.email'), email);
  await page.getByLabel(t('auth.password'), { exact: true }).fill(password);
}

export async function readSessionUserId(page) {
  return (await readDeviceUser(page))?.id;
}

/** Stores `fullName` in the profile of a guest who joined under `nickname`. */
export function addHiddenFullName(guest, nickname, fullName) {
  return guest.call('updateProfile', {
    fullName,
    nickname,
    showNickname: true,
  });
}
