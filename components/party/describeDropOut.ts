import type { TFunction } from 'i18next';
import {
  computeDropOutImpact,
  describeDropOutImpact,
} from '@/domain/party/dropOutImpact';
import type { PartyEditor } from '@/hooks/usePartyCommands';

/** Describes what the persons of the edited party lose if they stop going; empty if nothing. */
export function describeDropOut(
  { party, context, format }: PartyEditor,
  personIds: string[],
  t: TFunction,
): string {
  return describeDropOutImpact(
    computeDropOutImpact(party, personIds, context),
    format.formatCents,
    t,
  );
}
