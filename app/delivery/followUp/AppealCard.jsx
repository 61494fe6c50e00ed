import { countDaysBetween, getAppealDeadline } from '@naranhi/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Badge, ListRow, RowGroup } from '@/components';
import { useToday } from '@/hooks/useToday';
import { formatDate } from '@/locales/format';

export function AppealCard({ delivery: { cardId, isCardDeleted }, followUp }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deadline = getAppealDeadline(followUp.decisionDate);
  const remainingDayCount = countDaysBetween(useToday(), deadline);
  const isOpen = remainingDayCount >= 0;

  return (
    <RowGroup>
      <ListRow
        icon="hand-left"
        tone={isOpen ? 'amber' : 'gray'}
        title={t('followUp.appeal.title')}
        description={t(isOpen ? 'followUp.appeal.open' : 'followUp.appeal.closed', {
          date: formatDate(deadline),
        })}
      >
        {remainingDayCount > 0 && (
          <Badge
            tone="amber"
            label={t('followUp.appeal.remaining', { count: remainingDayCount })}
          />
        )}
      </ListRow>
      {!isCardDeleted && (
        <ListRow
          icon="document-text"
          tone="blue"
          title={t('followUp.appeal.reapplyTitle')}
          description={t('followUp.appeal.reapplyDescription')}
          onPress={() => navigation.navigate('ApplicationStart', { cardId })}
        />
      )}
    </RowGroup>
  );
}
