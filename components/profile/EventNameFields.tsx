import { useTranslation } from 'react-i18next';
import {
  FULL_NAME_INPUT_PROPS,
  NICKNAME_INPUT_PROPS,
} from '@/components/forms/inputProps';
import type { EventNameForm } from '@/components/profile/useEventNameForm';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { FormTextField } from '@/components/ui/FormTextField';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { NameSettings } from '@/domain/names/nameSettings';
import { getShownName } from '@/domain/names/shownName';
import type { EventRecord } from '@/schemas/event';
import { eventNameSchema } from '@/schemas/nameForms';

type EventNameFieldsProps = {
  event: EventRecord;
  settings: NameSettings;
  form: EventNameForm;
};

export function EventNameFields({
  event,
  settings: { names, appearances },
  form,
}: EventNameFieldsProps) {
  const { t } = useTranslation();
  const { control, source } = form;
  const { shareFullName } = form.draft.appearance;
  const reason = event.fullNameRequest;
  // Consent persists after the request is withdrawn, so its switch shows until it is revoked.
  const showsConsent =
    reason !== null || appearances[event.id]?.shareFullName === true;
  const isFullNameMissing = names.fullName === '';
  const sourceDetails = {
    profile: getShownName(names),
    fullName: isFullNameMissing
      ? t('profile.eventName.fullNameMissing')
      : names.fullName,
    nickname: t('profile.eventName.nicknameDetail'),
  };
  const fullNameField = (
    <FormTextField
      control={control}
      name="fullName"
      label={t('profile.names.fullName')}
      hint={t('profile.eventName.fullNameHint')}
      {...FULL_NAME_INPUT_PROPS}
    />
  );

  return (
    <>
      {showsConsent && (
        <ListGroup>
          <ListRow
            icon="user-check"
            tone="info"
            title={t(
              reason
                ? 'profile.eventName.requestTitle'
                : 'profile.eventName.requestWithdrawn',
            )}
            subtitle={
              reason
                ? t('profile.eventName.requestReason', { reason })
                : undefined
            }
          />
          <SwitchRow
            label={t('profile.eventName.consent')}
            detail={t('profile.eventName.consentDetail')}
            value={shareFullName}
            onChange={form.setShareFullName}
          />
        </ListGroup>
      )}
      {isFullNameMissing &&
        shareFullName &&
        source !== 'fullName' &&
        fullNameField}
      <Section
        title={t('profile.eventName.choiceTitle')}
        subtitle={t('profile.eventName.choiceSubtitle')}
      >
        <ListGroup
          role="radiogroup"
          aria-label={t('profile.eventName.choiceTitle')}
        >
          {eventNameSchema.shape.source.options.map((option) => (
            <ChoiceRow
              key={option}
              kind="radio"
              label={t(`profile.eventName.sources.${option}`)}
              detail={sourceDetails[option]}
              isSelected={source === option}
              onPress={() => form.setSource(option)}
            />
          ))}
        </ListGroup>
        {source === 'nickname' && (
          <FormTextField
            control={control}
            name="nickname"
            label={t('profile.eventName.nickname')}
            {...NICKNAME_INPUT_PROPS}
          />
        )}
        {isFullNameMissing && source === 'fullName' && fullNameField}
      </Section>
    </>
  );
}
