import { normalizeFamilyCard, validateFamilyCard } from '@naranhi/domain';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ConfirmSheet,
  Heading,
  QueryState,
  Screen,
  UnsavedChangesGuard,
} from '@/components';
import { useToast } from '@/contexts/ToastContext';
import { useCard, useCardWrites, useSelectedCard } from '@/hooks/useCards';
import { useDomainForm } from '@/hooks/useDomainForm';
import { useToday } from '@/hooks/useToday';
import { formatDateInput } from '@/locales/format';
import { CardFields } from './CardFields';

const EMPTY_VALUES = {
  name: '',
  birthDate: '',
  sex: null,
  relation: null,
  address: null,
  grade: 'none',
  gradeExpiry: '',
};

function convertToFormValues({
  name,
  birthDate,
  sex,
  relation,
  address,
  regionCode,
  lat,
  lng,
  grade,
  gradeExpiry,
}) {
  return {
    name,
    birthDate: formatDateInput(birthDate),
    sex,
    relation,
    address: { address, regionCode, lat, lng },
    grade,
    gradeExpiry: formatDateInput(gradeExpiry),
  };
}

function convertToCard(formValues) {
  return { ...formValues, ...formValues.address };
}

function CardForm({ card }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { showToast } = useToast();
  const { saveCard, deleteCard } = useCardWrites();
  const { selectCard } = useSelectedCard();
  const [cardId] = useState(() => card?.id ?? randomUUID());
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const isSavedRef = useRef(false);
  const { control, formState, handleSubmit } = useDomainForm({
    defaultValues: card ? convertToFormValues(card) : EMPTY_VALUES,
    validate: (values) => validateFamilyCard(convertToCard(values), today),
  });

  function saveValues(values) {
    saveCard(cardId, normalizeFamilyCard(convertToCard(values)));
    selectCard(cardId);
    showToast(t('cards.saved'));
    isSavedRef.current = true;
    navigation.goBack();
  }

  function confirmDeletion() {
    isSavedRef.current = true;
    navigation.popToTop();
    deleteCard(cardId);
    showToast(t('cards.deleted'));
  }

  return (
    <Screen
      title={t(card ? 'cards.editTitle' : 'cards.add')}
      footer={<Button label={t('common.save')} onPress={() => handleSubmit(saveValues)()} />}
    >
      {!card && <Heading variant="question" title={t('cards.question')} />}
      <CardFields control={control} />
      {card && (
        <Button
          variant="destructiveText"
          icon="trash-outline"
          label={t('cards.delete')}
          onPress={() => setIsConfirmingDeletion(true)}
        />
      )}
      <ConfirmSheet
        isDestructive
        isVisible={isConfirmingDeletion}
        title={t('cards.deleteTitle')}
        message={t('cards.deleteMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={confirmDeletion}
        onClose={() => setIsConfirmingDeletion(false)}
      />
      <UnsavedChangesGuard hasChanges={formState.isDirty} isSavedRef={isSavedRef} />
    </Screen>
  );
}

export function CardEditorScreen({ route }) {
  const { t } = useTranslation();
  const cardId = route.params?.cardId;
  const cardQuery = useCard(cardId);

  if (cardId && !cardQuery.data) {
    return (
      <Screen title={t('cards.editTitle')}>
        <QueryState query={cardQuery} />
      </Screen>
    );
  }
  return <CardForm card={cardQuery.data} />;
}
