import { checkEligibility, listEligibilityQuestionIds } from '@naranhi/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  DetailRow,
  Heading,
  ListRow,
  Notice,
  ReadAloudButton,
  RowGroup,
  Screen,
  StatusCard,
} from '@/components';
import { DISABILITY_SUPPORT_PHONE, INSURER_PHONE } from '@/constants/phoneNumbers';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePhoneCall } from '@/hooks/usePhoneCall';

const STATUS_ICONS = {
  eligible: { icon: 'checkmark-circle', tone: 'green' },
  askInsurer: { icon: 'chatbubble-ellipses', tone: 'blue' },
  likelyIneligible: { icon: 'alert-circle', tone: 'amber' },
};

function ResultActions({ isEligible, cardId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const callPhone = usePhoneCall();

  return (
    <>
      {!isEligible && (
        <Button
          icon="call"
          label={t('common.callInsurer')}
          onPress={() => callPhone(INSURER_PHONE)}
        />
      )}
      <Button
        variant={isEligible ? 'primary' : 'secondary'}
        label={t('tests.apply')}
        onPress={() => navigation.navigate('ApplicationStart', { cardId })}
      />
    </>
  );
}

export function EligibilityResult({ answers, cardId, onRestart }) {
  const { t } = useTranslation();
  const callPhone = usePhoneCall();
  const { status, reason } = checkEligibility(answers);
  const statusText = t(`eligibility.statuses.${status}`);
  const reasonText = t(`eligibility.reasons.${reason}`);
  useAnnouncement(statusText);

  return (
    <Screen
      title={t('tests.eligibility.title')}
      headerAction={<ReadAloudButton text={`${statusText}\n${reasonText}`} />}
      footer={<ResultActions isEligible={status === 'eligible'} cardId={cardId} />}
    >
      <StatusCard {...STATUS_ICONS[status]} title={statusText} description={reasonText} />
      {reason === 'disabilitySupport' && (
        <RowGroup>
          <ListRow
            icon="call"
            tone="teal"
            title={t('eligibility.callDisabilitySupport')}
            description={DISABILITY_SUPPORT_PHONE}
            onPress={() => callPhone(DISABILITY_SUPPORT_PHONE)}
          />
        </RowGroup>
      )}
      <Card spacing="compact">
        <Heading title={t('eligibility.basis')} />
        {listEligibilityQuestionIds(answers).map((id) => (
          <DetailRow
            key={id}
            label={t(`eligibility.questions.${id}.label`)}
            value={t(`eligibility.questions.${id}.options.${answers[id]}`)}
          />
        ))}
      </Card>
      <Notice message={t('eligibility.notice')} />
      <Button variant="text" icon="refresh" label={t('eligibility.restart')} onPress={onRestart} />
    </Screen>
  );
}
