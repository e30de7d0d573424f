import type * as z from 'zod';
import { RefusalError } from '@/domain/refusal';
import {
  callableSchemas,
  type CallableInput,
  type CallableName,
  type CallableOutput,
} from '@/schemas/callables';
import type { RequestContext, UseCase } from './backend';
import { addParties } from './callables/addParties';
import { claimParty } from './callables/claimParty';
import { createEvent } from './callables/createEvent';
import { createPersonalLink } from './callables/createPersonalLink';
import { deleteAccount } from './callables/deleteAccount';
import { deleteEvent } from './callables/deleteEvent';
import { joinEvent } from './callables/joinEvent';
import { leaveEvent } from './callables/leaveEvent';
import { lookupEvent } from './callables/lookupEvent';
import { lookupPersonalLink } from './callables/lookupPersonalLink';
import { mergeAccounts } from './callables/mergeAccounts';
import { mergeParties } from './callables/mergeParties';
import { removeParty } from './callables/removeParty';
import { replaceCode } from './callables/replaceCode';
import { reviewPayments } from './callables/reviewPayments';
import { sendReminder } from './callables/sendReminder';
import { sendUpdate } from './callables/sendUpdate';
import { setAppearance } from './callables/setAppearance';
import { setCompanionLimit } from './callables/setCompanionLimit';
import { setEventStatus } from './callables/setEventStatus';
import { setRole } from './callables/setRole';
import { submitAnswer } from './callables/submitAnswer';
import { updateEvent } from './callables/updateEvent';
import { updateProfile } from './callables/updateProfile';

const inputSchemas: { [Name in CallableName]: z.ZodType<CallableInput<Name>> } =
  callableSchemas;

const useCases: { [Name in CallableName]: UseCase<Name> } = {
  checkConnection: () => Promise.resolve(null),
  addParties,
  claimParty,
  createEvent,
  createPersonalLink,
  deleteAccount,
  deleteEvent,
  joinEvent,
  leaveEvent,
  lookupEvent,
  lookupPersonalLink,
  mergeAccounts,
  mergeParties,
  removeParty,
  replaceCode,
  reviewPayments,
  sendReminder,
  sendUpdate,
  setAppearance,
  setCompanionLimit,
  setEventStatus,
  setRole,
  submitAnswer,
  updateEvent,
  updateProfile,
};

/** Validates `data` and runs the named use case. Every expected failure is a `RefusalError`. */
export async function runUseCase<Name extends CallableName>(
  name: Name,
  data: unknown,
  context: RequestContext,
): Promise<CallableOutput<Name>> {
  const input = inputSchemas[name].safeParse(data);
  if (!input.success) throw new RefusalError('invalidInput');
  return useCases[name](input.data, context);
}
