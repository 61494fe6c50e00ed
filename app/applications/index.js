import { ApplicationEffects } from './ApplicationEffects';
import { ApplicationFormScreen } from './form/ApplicationFormScreen';
import { SignatureScreen } from './form/SignatureScreen';
import { ApplicationHistoryScreen } from './history/ApplicationHistoryScreen';
import { ApplicationRecordScreen } from './history/ApplicationRecordScreen';
import { ApplicationStartScreen } from './start/ApplicationStartScreen';

export const applicationsFeature = {
  screens: {
    ApplicationStart: ApplicationStartScreen,
    ApplicationForm: ApplicationFormScreen,
    ApplicationSignature: SignatureScreen,
    ApplicationHistory: ApplicationHistoryScreen,
    ApplicationRecord: ApplicationRecordScreen,
  },
  SessionEffects: ApplicationEffects,
};
