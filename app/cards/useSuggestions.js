import { listSuggestions } from '@naranhi/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useApplications } from '@/hooks/useApplications';
import { useSelectedCard } from '@/hooks/useCards';
import { useMatches } from '@/hooks/useMatches';
import { useTestResults } from '@/hooks/useTestResults';
import { useToday } from '@/hooks/useToday';
import { formatMonthDay } from '@/locales/format';
import { formatEstimate } from '../assessments/results/estimateText';
import { getTabRoute } from '../navigation/tabRoute';

const getStatusRoute = ({ applicationId }) => ['ApplicationStatus', { applicationId }];
const getFormRoute = ({ applicationId }) => ['ApplicationForm', { applicationId }];
const defineStartRoute =
  (type) =>
  ({ cardId }) => ['ApplicationStart', { cardId, type }];
const defineCardRoute =
  (routeName) =>
  ({ cardId }) => [routeName, { cardId }];

const ACTIONS_BY_KIND = {
  resendApplication: { icon: 'alert-circle', tone: 'rose', getRoute: getStatusRoute },
  trackApplication: { icon: 'print', tone: 'blue', getRoute: getStatusRoute },
  followUpApplication: { icon: 'flag', tone: 'green', getRoute: getStatusRoute },
  resumeDraft: { icon: 'create', tone: 'blue', getRoute: getFormRoute },
  resumeRenewal: { icon: 'create', tone: 'amber', getRoute: getFormRoute },
  resumeLateRenewal: { icon: 'create', tone: 'rose', getRoute: getFormRoute },
  apply: { icon: 'document-text', tone: 'blue', getRoute: defineStartRoute('first') },
  reapply: { icon: 'document-text', tone: 'blue', getRoute: defineStartRoute('first') },
  renew: { icon: 'refresh', tone: 'amber', getRoute: defineStartRoute('renewal') },
  renewLate: { icon: 'refresh', tone: 'rose', getRoute: defineStartRoute('renewal') },
  changeGrade: { icon: 'swap-vertical', tone: 'blue', getRoute: defineStartRoute('change') },
  // The type screen asks for the date first, and then says when to renew.
  addExpiry: { icon: 'calendar', tone: 'amber', getRoute: defineCardRoute('ApplicationStart') },
  findCenters: { icon: 'location', tone: 'green', getRoute: () => getTabRoute('CentersTab') },
  takeQuickTest: { icon: 'timer', tone: 'purple', getRoute: defineCardRoute('QuickTest') },
  takeDetailedTest: {
    icon: 'clipboard',
    tone: 'purple',
    getRoute: defineCardRoute('DetailedTest'),
  },
  calculateCost: { icon: 'calculator', tone: 'amber', getRoute: defineCardRoute('CostCalculator') },
};

/** Returns the suggestions for `card`, each with its text, icon and `onPress`. */
export function useSuggestions(card) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { selectCard } = useSelectedCard();
  const filterByCard = ({ data = [] }) => data.filter(({ cardId }) => cardId === card.id);
  const suggestions = listSuggestions({
    card,
    today: useToday(),
    applications: filterByCard(useApplications()),
    matches: filterByCard(useMatches()),
    testResults: filterByCard(useTestResults()),
  });

  return suggestions.map(
    ({ kind, applicationId, detailedResult, closingDate, daysUntilClosing }) => {
      const { icon, tone, getRoute } = ACTIONS_BY_KIND[kind];
      const hasEstimatedGrade = detailedResult && detailedResult.estimate !== 'none';
      return {
        id: applicationId ?? kind,
        kind,
        icon,
        tone,
        title: t(`suggestions.${kind}.title`),
        description: hasEstimatedGrade
          ? t('suggestions.estimateDescription', { estimate: formatEstimate(t, detailedResult) })
          : t(`suggestions.${kind}.description`, {
              date: closingDate && formatMonthDay(closingDate),
              count: daysUntilClosing,
            }),
        actionLabel: t(`suggestions.${kind}.action`),
        onPress() {
          selectCard(card.id);
          navigation.navigate(...getRoute({ cardId: card.id, applicationId }));
        },
      };
    },
  );
}
