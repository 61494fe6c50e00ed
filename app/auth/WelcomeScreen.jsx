import { collectFieldErrors, parseMobilePhone } from '@naranhi/domain';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Card,
  Chip,
  ErrorNotice,
  FormField,
  Illustration,
  PhoneField,
  Screen,
  Text,
} from '@/components';
import { useDomainForm } from '@/hooks/useDomainForm';
import { useIsStackedLayout } from '@/hooks/useTextScale';
import { requestSignInCode } from '@/services/authService';
import { useSettingsStore } from '@/stores/settingsStore';

function validatePhone({ phone }) {
  return collectFieldErrors({ phone: parseMobilePhone(phone) ? null : 'invalid_mobile_phone' });
}

function Introduction() {
  const { t } = useTranslation();
  return (
    <Card className="grow justify-center">
      <Illustration name="family" height={200} />
      <View className="gap-2">
        <Text variant="question" className="text-center">
          {t('auth.tagline')}
        </Text>
        <Text variant="secondary" color="gray" className="text-center">
          {t('auth.introduction')}
        </Text>
      </View>
    </Card>
  );
}

/** With large text, the phone field comes first, so that it is visible without scrolling. */
export function WelcomeScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const isStacked = useIsStackedLayout();
  const otherLanguage = i18n.language === 'ko' ? 'en' : 'ko';
  const { control, handleSubmit } = useDomainForm({
    defaultValues: { phone: '' },
    validate: validatePhone,
  });
  const codeRequest = useMutation({
    mutationFn: requestSignInCode,
    onSuccess: (_response, phone) => navigation.navigate('SignInCode', { phone }),
  });
  const submitPhone = handleSubmit(({ phone }) => codeRequest.mutate(parseMobilePhone(phone)));

  const footer = (
    <>
      <ErrorNotice error={codeRequest.error} />
      <Button
        label={t('auth.requestCode')}
        isLoading={codeRequest.isPending}
        onPress={submitPhone}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <View className="flex-row items-center justify-between pt-1">
        <Text variant="title" color="purple" role="heading">
          {t('common.appName')}
        </Text>
        <Chip
          icon="language"
          label={t(`languages.${otherLanguage}`)}
          onPress={() => useSettingsStore.setState({ language: otherLanguage })}
        />
      </View>
      {!isStacked && <Introduction />}
      <Card>
        <FormField
          control={control}
          name="phone"
          as={PhoneField}
          label={t('auth.phoneLabel')}
          hint={t('auth.phoneHint')}
          onSubmitEditing={submitPhone}
        />
      </Card>
      {isStacked && <Introduction />}
      <Button
        variant="text"
        label={t('privacy.title')}
        onPress={() => navigation.navigate('Privacy')}
      />
    </Screen>
  );
}
