import { CENTER_PROFILE_LIMITS, formatPhone, validateCenterProfile } from '@naranhi/domain';
import { useTranslation } from 'react-i18next';
import { Card, FormField, Heading, PhoneField } from '@/components';
import { savePartnerProfile } from '@/services/partnerService';
import { FormScreen, RecordScreen, useServerForm } from '../shared';
import { usePartnerProfile } from './usePartnerProfile';

const HIGHLIGHT_INDEXES = [...Array(CENTER_PROFILE_LIMITS.highlightCount).keys()];

function convertToFormValues({ introduction, highlights, openSlots, hours, phone }) {
  return {
    openSlots: String(openSlots ?? ''),
    hours: hours ?? '',
    phone: formatPhone(phone ?? ''),
    introduction: introduction ?? '',
    highlights: HIGHLIGHT_INDEXES.map((index) => highlights[index] ?? ''),
  };
}

function ProfileForm({ profile }) {
  const { t } = useTranslation();
  const form = useServerForm({
    defaultValues: convertToFormValues(profile),
    validate: validateCenterProfile,
    saveValues: savePartnerProfile,
    savedMessage: t('centerProfile.saved'),
  });
  const { control } = form;

  return (
    <FormScreen form={form} title={t('centerProfile.edit')} submitLabel={t('common.save')}>
      <Card>
        <FormField
          control={control}
          name="openSlots"
          icon="person-add-outline"
          inputMode="numeric"
          label={t('centerProfile.openSlots')}
          hint={t('centerProfile.openSlotsHint')}
        />
        <FormField
          control={control}
          name="hours"
          multiline
          label={t('centerProfile.hours')}
          placeholder={t('centerProfile.hoursPlaceholder')}
        />
        <FormField
          control={control}
          name="phone"
          as={PhoneField}
          placeholder="02-000-0000"
          label={t('claims.centerPhone')}
          hint={t('claims.centerPhoneHint')}
        />
        <FormField
          control={control}
          name="introduction"
          multiline
          label={t('centerProfile.introduction')}
          hint={t('centerProfile.introductionHint', CENTER_PROFILE_LIMITS)}
        />
      </Card>
      <Card>
        <Heading
          title={t('centerProfile.highlights')}
          description={t('centerProfile.highlightsHint', CENTER_PROFILE_LIMITS)}
        />
        {HIGHLIGHT_INDEXES.map((index) => (
          <FormField
            key={index}
            control={control}
            name={`highlights.${index}`}
            icon="sparkles-outline"
            label={t('centerProfile.highlight', { number: index + 1 })}
            placeholder={t(`centerProfile.highlightPlaceholders.${index}`)}
          />
        ))}
      </Card>
    </FormScreen>
  );
}

export function CenterProfileEditorScreen() {
  const { t } = useTranslation();
  const query = usePartnerProfile();
  if (!query.data) return <RecordScreen title={t('centerProfile.edit')} query={query} />;
  return <ProfileForm profile={query.data} />;
}
