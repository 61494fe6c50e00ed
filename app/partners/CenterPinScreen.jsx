import { useTranslation } from 'react-i18next';
import { FormField, Heading } from '@/components';
import { useAdapters } from '@/contexts/AdaptersContext';
import { savePartnerPin } from '@/services/partnerService';
import { FormScreen, RecordScreen, useServerForm } from '../shared';
import { PinField } from './PinField';
import { usePartnerProfile } from './usePartnerProfile';

function PinForm({ profile }) {
  const { t } = useTranslation();
  const { map } = useAdapters();
  const form = useServerForm({
    defaultValues: { point: null },
    validate: ({ point }) => (point ? {} : { point: 'pin_not_moved' }),
    saveValues: ({ point }) => savePartnerPin(point),
    savedMessage: t('centerPin.saved'),
  });

  return (
    <FormScreen form={form} title={t('centerPin.title')} submitLabel={t('centerPin.save')}>
      <Heading
        variant="question"
        title={t('centerPin.question')}
        description={map.isAvailable ? t('centerPin.mapHint') : t('centerPin.locationHint')}
      />
      <FormField control={form.control} name="point" as={PinField} profile={profile} />
    </FormScreen>
  );
}

export function CenterPinScreen() {
  const { t } = useTranslation();
  const query = usePartnerProfile();
  if (!query.data) return <RecordScreen title={t('centerPin.title')} query={query} />;
  return <PinForm profile={query.data} />;
}
