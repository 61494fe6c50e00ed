import {
  findDuplicateApplication,
  FORM_TITLES,
  listFormTitles,
  recommendFormTitle,
} from '@naranhi/domain';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, CardSwitcher, ChoiceList, ErrorNotice, Heading, Screen } from '@/components';
import { useApplications } from '@/hooks/useApplications';
import { useToday } from '@/hooks/useToday';
import { FORM_TITLE_ICONS } from '../presentation';
import { Checklist } from './Checklist';
import { DuplicateSheet } from './DuplicateSheet';
import { ExpiryQuestion } from './ExpiryQuestion';
import { RenewalNotice } from './RenewalNotice';
import { useStartDraft } from './useStartDraft';

export function TypeSelection({ card, isChangeSuggested, onChangeCard }) {
  const { t } = useTranslation();
  const today = useToday();
  const { data: applications = [] } = useApplications();
  const startDraft = useStartDraft(card);
  const choiceListRef = useRef(null);
  const [chosenTitle, setChosenTitle] = useState(null);
  const [hasPressedStart, setHasPressedStart] = useState(false);
  const [duplicate, setDuplicate] = useState(null);

  const formTitles = listFormTitles(card, today);
  const recommendedTitle =
    isChangeSuggested && formTitles.includes('gradeChange')
      ? 'gradeChange'
      : recommendFormTitle(card, today);
  const formTitle = formTitles.includes(chosenTitle) ? chosenTitle : recommendedTitle;
  const options = formTitles.map((value) => ({
    value,
    label: t(`applications.titles.${value}`),
    description: t(`applications.start.descriptions.${value}`),
    badge: value === recommendedTitle && t('applications.start.recommended'),
    ...FORM_TITLE_ICONS[value],
  }));

  function startUnlessDuplicate() {
    setHasPressedStart(true);
    if (!formTitle) {
      choiceListRef.current.focus();
      return;
    }

    const newApplication = { cardId: card.id, ...FORM_TITLES[formTitle] };
    const existingApplication = findDuplicateApplication(applications, newApplication, today);
    if (existingApplication) setDuplicate(existingApplication);
    else startDraft.mutate(formTitle);
  }

  const footer = (
    <>
      <ErrorNotice error={startDraft.error} />
      <Button
        label={t('applications.start.action')}
        isLoading={startDraft.isPending}
        onPress={startUnlessDuplicate}
      />
    </>
  );

  return (
    <Screen title={t('applications.start.title')} footer={footer}>
      <CardSwitcher cardId={card.id} onChange={onChangeCard} />
      {card.grade !== 'none' && !card.gradeExpiry && <ExpiryQuestion card={card} />}
      <Heading variant="question" title={t('applications.start.question')} />
      <RenewalNotice card={card} />
      <ChoiceList
        ref={choiceListRef}
        accessibilityLabel={t('applications.start.question')}
        options={options}
        value={formTitle}
        errorCode={hasPressedStart && !formTitle ? 'selection_required' : null}
        onChange={setChosenTitle}
      />
      {formTitle && <Checklist card={card} formTitle={formTitle} />}
      {duplicate && (
        <DuplicateSheet
          application={duplicate}
          onStartAnother={() => startDraft.mutate(formTitle)}
          onClose={() => setDuplicate(null)}
        />
      )}
    </Screen>
  );
}
