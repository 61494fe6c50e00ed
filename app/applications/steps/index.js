import { AddressStep } from './AddressStep';
import { AgentStep } from './AgentStep';
import { ApplicantStep } from './ApplicantStep';
import { AttachmentsStep } from './AttachmentsStep';
import { FilerStep } from './FilerStep';
import { GuardianStep } from './GuardianStep';
import { HealthStep } from './HealthStep';
import { MailStep } from './MailStep';
import { ReasonStep } from './ReasonStep';
import { SignaturesStep } from './SignaturesStep';

export const STEP_COMPONENTS = {
  filer: FilerStep,
  applicant: ApplicantStep,
  address: AddressStep,
  agent: AgentStep,
  guardian: GuardianStep,
  mail: MailStep,
  reason: ReasonStep,
  health: HealthStep,
  attachments: AttachmentsStep,
  signatures: SignaturesStep,
};
