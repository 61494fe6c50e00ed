import { DecisionScreen } from './followUp/DecisionScreen';
import { DoctorNoteScreen } from './followUp/DoctorNoteScreen';
import { ApplicantNameBadge, CardNameBadge } from './notificationSubjects';
import { BranchNumberEditorScreen } from './operator/BranchNumberEditorScreen';
import { BranchNumbersScreen } from './operator/BranchNumbersScreen';
import { FaxesScreen } from './operator/FaxesScreen';
import { ApplicationStatusScreen } from './status/ApplicationStatusScreen';

function defineStatusNotification(icon, tone) {
  const getRoute = ({ targetId }) => ['ApplicationStatus', { applicationId: targetId }];
  return { role: 'family', icon, tone, getRoute, Subject: ApplicantNameBadge };
}

function defineRenewalNotification(tone) {
  const getRoute = ({ targetId }) => ['CardDetail', { cardId: targetId }];
  return { role: 'family', icon: 'refresh', tone, getRoute, Subject: CardNameBadge };
}

export const deliveryFeature = {
  screens: {
    ApplicationStatus: ApplicationStatusScreen,
    ApplicationDecision: DecisionScreen,
    DoctorNote: DoctorNoteScreen,
    BranchNumbers: BranchNumbersScreen,
    BranchNumberEditor: BranchNumberEditorScreen,
  },
  tabScreens: { FaxesTab: FaxesScreen },
  notificationTypes: {
    applicationSent: defineStatusNotification('checkmark-circle', 'green'),
    applicationFailed: defineStatusNotification('alert-circle', 'rose'),
    doctorNoteSent: defineStatusNotification('checkmark-circle', 'green'),
    doctorNoteFailed: defineStatusNotification('alert-circle', 'rose'),
    visitReminder: defineStatusNotification('home', 'blue'),
    decisionReminder: defineStatusNotification('mail-open', 'purple'),
    renewalOpened: defineRenewalNotification('blue'),
    renewalReminder: defineRenewalNotification('amber'),
    renewalClosing: defineRenewalNotification('rose'),
    branchConfirmationNeeded: {
      role: 'operator',
      icon: 'print',
      tone: 'amber',
      getRoute: ({ targetId }) => ['BranchNumberEditor', { regionCode: targetId }],
    },
  },
};
