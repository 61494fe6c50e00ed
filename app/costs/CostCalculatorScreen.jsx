import { calculateCost } from '@naranhi/domain';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Button, Card, Divider, Notice, ReadAloudButton, Screen } from '@/components';
import { useCard } from '@/hooks/useCards';
import { useIsStackedLayout, useTextScale } from '@/hooks/useTextScale';
import { useToday } from '@/hooks/useToday';
import { CapUsage } from './CapUsage';
import { CostBar, CostSummary } from './CostSummary';
import { describeCost, describeFeeYear } from './costText';
import { GradeField } from './GradeField';
import { ReductionField } from './ReductionField';
import { ServiceFields } from './ServiceFields';
import { ServiceNotice } from './ServiceNotice';
import { useCarePlan } from './useCarePlan';
import { useFeeTables } from './useFeeTables';
import { useKnownGrade } from './useKnownGrade';

// Below this height at text scale 1, editing a service scrolls the summary out of view.
const MIN_UNSCROLLED_HEIGHT = 780;

export function CostCalculatorScreen({ route }) {
  const { cardId, serviceType, grade } = route.params ?? {};
  const { t } = useTranslation();
  const year = Number(useToday().slice(0, 4));
  const isShortScreen = useWindowDimensions().height / useTextScale() < MIN_UNSCROLLED_HEIGHT;
  // With large text the summary fills the screen and its rows wrap, so it follows the inputs.
  const isStacked = useIsStackedLayout();
  const { data: card } = useCard(cardId);
  const knownGrade = useKnownGrade(card);
  const { plan, updatePlan, canAddService, addService, replaceService, removeService } =
    useCarePlan({ defaultGrade: grade ?? knownGrade.grade, requestedServiceType: serviceType });
  const cost = calculateCost({ ...plan, year }, useFeeTables().data);
  const isCombined = plan.services.length > 1;

  return (
    <Screen
      title={t('costs.title')}
      headerAction={<ReadAloudButton text={describeCost(t, cost, plan)} />}
      footer={(isCombined || isShortScreen || isStacked) && <CostBar cost={cost} />}
    >
      {!isStacked && <CostSummary cost={cost} />}
      <Card>
        <GradeField
          value={plan.grade}
          knownGrade={knownGrade}
          cardName={card?.name}
          onChange={(newGrade) => updatePlan({ grade: newGrade })}
        />
        {plan.services.map((service, index) => (
          <ServiceFields
            key={index}
            service={service}
            number={isCombined ? index + 1 : null}
            onChange={(newService) => replaceService(index, newService)}
            onRemove={() => removeService(index)}
          >
            <ServiceNotice cost={cost} plan={plan} serviceIndex={index} />
          </ServiceFields>
        ))}
        {canAddService && (
          <>
            <Divider />
            <Button
              variant="text"
              icon="add-circle-outline"
              className="-my-2"
              label={t('costs.addService')}
              onPress={addService}
            />
          </>
        )}
      </Card>
      <ReductionField
        plan={plan}
        onChange={(reductionCategory) => updatePlan({ reductionCategory })}
      />
      {isStacked && <CostSummary cost={cost} />}
      {cost.isPriced && <CapUsage cost={cost} />}
      <Notice icon="calendar-outline" message={describeFeeYear(t, cost, year)} />
      <Notice message={t('costs.exclusions')} />
    </Screen>
  );
}
