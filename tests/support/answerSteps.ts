import { openAsUser } from './accountSteps';
import { expect } from './browser';
import { buildCompanionCommand } from './guestParty';
import { getByLabelStart } from './controls';

/** Opens a member's own Answer screen on a new device. */
export async function openAnswers(
  openDevice,
  event,
  member,
  deviceOptions = {},
) {
  const page = await openAsUser(
    openDevice,
    member,
    `/events/${event.eventId}/answer/${member.partyId}`,
    deviceOptions,
  );
  await expect(page.getByTestId('answer-screen')).toBeVisible();
  return page;
}

export function getOption(page, label) {
  return getByLabelStart(page, 'radio', label);
}

/** Screens lower in the stack keep their hidden copy of an alert. */
export function getOutboxAlert(page) {
  return page.getByTestId('outbox-alert').filter({ visible: true });
}

/** Returns the option ids that the server holds for one person of a member's party. */
export async function readChosenOptionIds(member, personIndex = 0) {
  const { persons } = await member.readParty();
  return persons[personIndex]?.answers.map(({ optionId }) => optionId);
}

export function addCompanion(member, name) {
  return member.submit(buildCompanionCommand(name));
}
