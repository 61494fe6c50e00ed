import { formatPhone } from '@naranhi/domain';
import { useTranslation } from 'react-i18next';
import { Card, Checkbox, Divider, FormField, Heading, Text } from '@/components';
import { useAccount } from '@/hooks/useAccount';
import { FactRow } from '../shared';

export function DisclosureConsent({ control, centerName, recipientName }) {
  const { t } = useTranslation();
  const phone = formatPhone(useAccount().phone);
  return (
    <Card>
      <Heading title={t('matches.consent.title')} />
      <FactRow
        icon="mail"
        tone="blue"
        label={t('matches.consent.afterRequest')}
        value={t('matches.consent.requestData')}
      />
      <FactRow
        icon="lock-open"
        tone="green"
        label={t('matches.consent.afterAcceptance')}
        value={t('matches.consent.contactData', { phone })}
      />
      <Text variant="secondary" color="gray">
        {t('matches.consent.terms')}
      </Text>
      <Divider />
      <FormField
        control={control}
        name="hasDisclosureConsent"
        as={Checkbox}
        label={t('matches.consent.agreement', { centerName, recipientName })}
      />
    </Card>
  );
}
