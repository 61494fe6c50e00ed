import { collectFieldErrors } from '@naranhi/domain';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Checkbox,
  Divider,
  ErrorNotice,
  FormField,
  Heading,
  ListRow,
  Screen,
} from '@/components';
import { useUpdateAccount } from '@/hooks/useAccount';
import { useDomainForm } from '@/hooks/useDomainForm';

// 개인정보 보호법 article 23 requires a consent for health data that is separate from the general one.
const CONSENTS = [
  { name: 'personalData', icon: 'person', tone: 'blue' },
  { name: 'healthData', icon: 'heart', tone: 'rose' },
];

function validateConsents({ personalData, healthData }) {
  return collectFieldErrors({
    personalData: personalData ? null : 'consent_required',
    healthData: healthData ? null : 'consent_required',
  });
}

export function ConsentScreen({ navigation, route }) {
  const { t, i18n } = useTranslation();
  const accountUpdate = useUpdateAccount();
  const { control, handleSubmit } = useDomainForm({
    defaultValues: { personalData: false, healthData: false },
    validate: validateConsents,
  });
  const completeSignUp = handleSubmit(() =>
    accountUpdate.mutate({
      role: route.params.role,
      language: i18n.language,
      hasHealthDataConsent: true,
    }),
  );

  const footer = (
    <>
      <ErrorNotice error={accountUpdate.error} />
      <Button
        label={t('auth.start')}
        isLoading={accountUpdate.isPending}
        onPress={completeSignUp}
      />
    </>
  );

  return (
    <Screen title={t('auth.signUpTitle')} progress={{ current: 2, total: 2 }} footer={footer}>
      <Heading
        variant="question"
        title={t('auth.consentQuestion')}
        description={t('auth.consentHint')}
      />
      {CONSENTS.map(({ name, icon, tone }) => (
        <Card key={name} spacing="rows" className="gap-1">
          <ListRow
            icon={icon}
            tone={tone}
            title={t(`auth.consents.${name}.title`)}
            description={t(`auth.consents.${name}.description`)}
          />
          <Divider />
          <FormField
            control={control}
            name={name}
            as={Checkbox}
            label={t(`auth.consents.${name}.label`)}
          />
        </Card>
      ))}
      <Button
        variant="text"
        label={t('privacy.title')}
        onPress={() => navigation.navigate('Privacy')}
      />
    </Screen>
  );
}
