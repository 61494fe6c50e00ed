import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Heading, Screen } from '@/components';
import { useToast } from '@/contexts/ToastContext';
import { useEndSession } from '@/hooks/useEndSession';
import { revokeSession } from '@/services/authService';
import { useServerAccount } from '../sync/useServerAccount';
import { RoleChoiceList } from './RoleChoiceList';

export function RoleScreen({ navigation }) {
  const { t } = useTranslation();
  const { showError } = useToast();
  const [role, setRole] = useState('family');
  const signOut = useEndSession();
  // An operator's role is granted while this screen is open, and it then ends the sign-up.
  const accountQuery = useServerAccount();

  function openConsent() {
    accountQuery.refetch();
    navigation.navigate('Consent', { role });
  }

  return (
    <Screen
      title={t('auth.signUpTitle')}
      progress={{ current: 1, total: 2 }}
      footer={<Button label={t('common.next')} onPress={openConsent} />}
    >
      <Heading variant="question" title={t('auth.roleQuestion')} description={t('auth.roleHint')} />
      <RoleChoiceList value={role} onChange={setRole} />
      <Button
        variant="text"
        label={t('auth.useOtherPhone')}
        isLoading={signOut.isPending}
        onPress={() => signOut.mutate(revokeSession, { onError: showError })}
      />
    </Screen>
  );
}
