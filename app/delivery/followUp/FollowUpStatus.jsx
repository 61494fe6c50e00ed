import { listTimelineSteps } from '@naranhi/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, QueryPlaceholder } from '@/components';
import { INSURER_PHONE } from '@/constants/phoneNumbers';
import { useSelectedCard } from '@/hooks/useCards';
import { usePhoneCall } from '@/hooks/usePhoneCall';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { useToday } from '@/hooks/useToday';
import { getTabRoute } from '../../navigation/tabRoute';
import { PushPrompt } from '../../push/PushPrompt';
import { RecordButton, StatusLayout } from '../status/StatusLayout';
import { Timeline } from '../status/Timeline';
import { AppealCard } from './AppealCard';
import { DoctorNoteSheet } from './DoctorNoteSheet';
import { FilingSheet } from './FilingSheet';
import { ReceiptSheet } from './ReceiptSheet';
import { useFollowUp } from './useFollowUp';
import { VisitSheet } from './VisitSheet';

const SHEETS_BY_STEP = {
  filing: FilingSheet,
  receipt: ReceiptSheet,
  visit: VisitSheet,
  doctorNote: DoctorNoteSheet,
};

function NextStepButton({ delivery, followUp, stepActions }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const callPhone = usePhoneCall();
  const { selectCard } = useSelectedCard();
  const steps = listTimelineSteps({ delivery, followUp, today: useToday() });
  const stepName = steps.find(({ state }) => state === 'current')?.name;

  function findCenters() {
    selectCard(delivery.cardId);
    navigation.navigate(...getTabRoute('CentersTab'));
  }

  // The receipt sheet is open when the user returns from the call.
  function callInsurer() {
    stepActions.receipt?.();
    callPhone(INSURER_PHONE);
  }

  if (followUp.decision === 'granted') {
    return <Button icon="location" label={t('followUp.granted.action')} onPress={findCenters} />;
  }
  if (followUp.decision === 'refused' || stepName === 'receipt') {
    return <Button icon="call" label={t('common.callInsurer')} onPress={callInsurer} />;
  }
  if (stepName === 'visit' && followUp.visitDate) return null;
  return <Button label={t(`followUp.${stepName}.action`)} onPress={stepActions[stepName]} />;
}

/** A sent application, from the receipt call to the insurer's decision. */
export function FollowUpStatus({ deliveryQuery }) {
  const navigation = useNavigation();
  const delivery = deliveryQuery.data;
  const { applicationId, isCardDeleted } = delivery;
  const followUpQuery = useFollowUp(applicationId);
  const followUp = followUpQuery.data;
  const [openStepName, setOpenStepName] = useState(null);
  const StepSheet = SHEETS_BY_STEP[openStepName];
  useRefetchOnFocus(followUpQuery);

  const stepActions = {
    decision: () => navigation.navigate('ApplicationDecision', { applicationId }),
    ...(!followUp?.decision && {
      filing: () => setOpenStepName('filing'),
      receipt: () => setOpenStepName('receipt'),
      visit: () => setOpenStepName('visit'),
      doctorNote: () => setOpenStepName('doctorNote'),
    }),
  };
  const recordProps = { delivery, followUp };

  return (
    <StatusLayout
      deliveryQuery={deliveryQuery}
      followUp={followUp}
      primaryButton={
        followUp && !isCardDeleted && <NextStepButton {...recordProps} stepActions={stepActions} />
      }
      secondaryButton={<RecordButton applicationId={applicationId} />}
    >
      {followUp?.decision === 'refused' && <AppealCard {...recordProps} />}
      {followUp ? (
        <Timeline {...recordProps} stepActions={isCardDeleted ? {} : stepActions} />
      ) : (
        <QueryPlaceholder query={followUpQuery} skeletonCardCount={2} />
      )}
      {!followUp?.decision && !isCardDeleted && <PushPrompt reason="application" />}
      {followUp && StepSheet && (
        <StepSheet {...recordProps} onClose={() => setOpenStepName(null)} />
      )}
    </StatusLayout>
  );
}
