import { listTimelineSteps } from '@naranhi/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, Text, Touchable } from '@/components';
import { useToday } from '@/hooks/useToday';
import { describeStep } from './stepText';

const MARKER_CLASS_NAMES = {
  done: 'bg-purple-600',
  current: 'border-8 border-purple-600',
  upcoming: 'border-2 border-purple-300',
};

function StepMarker({ state, isLast }) {
  return (
    <View aria-hidden className="items-center">
      <View
        className={`h-7 w-7 items-center justify-center rounded-full ${MARKER_CLASS_NAMES[state]}`}
      >
        {state === 'done' && <Icon name="checkmark" size={18} color="white" />}
      </View>
      {!isLast && (
        <View className={`w-0.5 flex-1 ${state === 'done' ? 'bg-purple-400' : 'bg-purple-200'}`} />
      )}
    </View>
  );
}

function TimelineStep({ name, state, description, hasError, isLast, onPress }) {
  const { t } = useTranslation();
  const title = t(`followUp.${name}.title`);
  const label = `${title}, ${t(`followUp.stepStates.${state}`)}. ${description}`;
  const Container = onPress ? Touchable : View;
  const containerProps = onPress
    ? { label, onPress }
    : { accessible: true, role: 'group', 'aria-label': label };

  return (
    <Container className="flex-row gap-3.5" {...containerProps}>
      <StepMarker state={state} isLast={isLast} />
      <View className={`flex-1 flex-row items-center gap-1 ${isLast ? '' : 'pb-4'}`}>
        <View className="flex-1">
          <Text isBold color={state === 'current' ? 'purple' : 'default'}>
            {title}
          </Text>
          <Text variant="secondary" color={hasError ? 'rose' : 'gray'}>
            {description}
          </Text>
        </View>
        {onPress && <Icon name="chevron-forward" size={20} color="gray" />}
      </View>
    </Container>
  );
}

/** A step whose name is a key of `stepActions` is a button. */
export function Timeline({ delivery, followUp, stepActions = {} }) {
  const { t } = useTranslation();
  const today = useToday();
  const steps = listTimelineSteps({ delivery, followUp, today });

  return (
    <Card spacing="none" className="p-5">
      {steps.map((step, index) => (
        <TimelineStep
          key={step.name}
          {...step}
          {...describeStep(step, { delivery, followUp, today }, t)}
          isLast={index === steps.length - 1}
          onPress={stepActions[step.name]}
        />
      ))}
    </Card>
  );
}
