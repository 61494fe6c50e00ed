import { validateMatchRequest } from '@naranhi/domain';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ChoiceList, FormField, Heading, Notice, SelectField } from '@/components';
import { useSession } from '@/contexts/SessionContext';
import { useToday } from '@/hooks/useToday';
import { formatCardSummary } from '@/locales/format';
import { requestMatch } from '@/services/matchService';
import { buildServiceOption, FormScreen, useServerForm, WeekdayField } from '../shared';
import { DisclosureConsent } from './DisclosureConsent';
import { useOpenMatch } from './useOpenMatch';

function OpenMatchNotice({ cardId, centerId, newMatchId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openMatch = useOpenMatch({ cardId, centerId });
  if (!openMatch || openMatch.id === newMatchId) return null;
  return (
    <Notice tone="blue" title={t('errors.match_already_open')}>
      <Button
        variant="inverse"
        label={t('matches.viewRequest')}
        onPress={() => navigation.navigate('MatchDetail', { matchId: openMatch.id })}
      />
    </Notice>
  );
}

export function MatchRequestForm({ center, cards, initialCardId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { flushOutbox } = useSession();
  const [matchId] = useState(randomUUID);
  const [cardId, setCardId] = useState(initialCardId);
  const card = cards.find(({ id }) => id === cardId) ?? cards[0];
  const form = useServerForm({
    defaultValues: {
      serviceType: center.types.length === 1 ? center.types[0] : null,
      preferredDays: [],
      note: '',
      hasDisclosureConsent: false,
    },
    validate: (values) => validateMatchRequest(values, center.types),
    async saveValues(values) {
      // A new card reaches the server through the outbox.
      await flushOutbox();
      return requestMatch(matchId, { ...values, cardId: card.id, centerId: center.id });
    },
    savedMessage: t('matches.sent'),
    leaveScreen: () => navigation.replace('MatchDetail', { matchId }),
  });
  const { control } = form;

  /** The consent names the recipient, so another card needs it again. */
  function selectCard(newCardId) {
    setCardId(newCardId);
    form.setValue('hasDisclosureConsent', false);
  }

  return (
    <FormScreen form={form} title={t('matches.requestTitle')} submitLabel={t('matches.send')}>
      <Heading
        variant="question"
        title={center.name}
        description={t('matches.requestIntroduction')}
      />
      <OpenMatchNotice cardId={card.id} centerId={center.id} newMatchId={matchId} />
      <Card>
        <SelectField
          icon="person-outline"
          label={t('matches.recipient')}
          hint={card.grade === 'none' && t('matches.noGradeHint')}
          options={cards.map((option) => ({
            value: option.id,
            label: option.name,
            description: formatCardSummary(option, today),
          }))}
          value={card.id}
          onChange={selectCard}
        />
        <FormField
          control={control}
          name="serviceType"
          as={ChoiceList}
          label={t('matches.service')}
          options={center.types.map(buildServiceOption)}
        />
        <FormField
          control={control}
          name="preferredDays"
          as={WeekdayField}
          label={t('matches.preferredDays')}
          hint={t('matches.preferredDaysHint')}
        />
        <FormField
          control={control}
          name="note"
          multiline
          label={t('matches.note')}
          placeholder={t('matches.notePlaceholder')}
          hint={t('matches.noteHint')}
        />
      </Card>
      <DisclosureConsent control={control} centerName={center.name} recipientName={card.name} />
    </FormScreen>
  );
}
