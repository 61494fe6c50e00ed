import { formatPhone, getSeoulDate } from '@naranhi/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Button,
  Card,
  ErrorNotice,
  Heading,
  IconCircle,
  RowGroup,
  Screen,
  Text,
} from '@/components';
import { useAccount, useUpdateAccount } from '@/hooks/useAccount';
import { formatDate } from '@/locales/format';
import { RoleChoiceList } from '../auth/RoleChoiceList';
import { SignOutRow } from './SignOutRow';

export function ProfileScreen() {
  const { t } = useTranslation();
  const account = useAccount();
  const accountUpdate = useUpdateAccount();
  const [role, setRole] = useState(account.role);

  const footer = role !== account.role && (
    <>
      <ErrorNotice error={accountUpdate.error} />
      <Button
        label={t('profile.switchRole')}
        isLoading={accountUpdate.isPending}
        onPress={() => accountUpdate.mutate({ role })}
      />
    </>
  );

  return (
    <Screen title={t('profile.title')} footer={footer}>
      <Card spacing="compact" className="items-center">
        <IconCircle icon="person" size={72} />
        <Text variant="heading">{formatPhone(account.phone)}</Text>
        <Badge label={t(`roles.${account.role}`)} />
        <Text variant="secondary" color="gray" className="text-center">
          {t('profile.joinedOn', { date: formatDate(getSeoulDate(account.createdAt)) })}
        </Text>
      </Card>
      {account.role !== 'operator' && (
        <>
          <Heading title={t('profile.roleTitle')} description={t('profile.roleDescription')} />
          <RoleChoiceList value={role} onChange={setRole} />
        </>
      )}
      <RowGroup>
        <SignOutRow />
      </RowGroup>
    </Screen>
  );
}
