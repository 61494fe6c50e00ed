import { DetailedTestScreen } from './DetailedTestScreen';
import { EligibilityCheckScreen } from './eligibility/EligibilityCheckScreen';
import { QuickTestScreen } from './QuickTestScreen';
import { TestHistoryScreen } from './results/TestHistoryScreen';
import { TestResultScreen } from './results/TestResultScreen';
import { TestSummaryScreen } from './summary/TestSummaryScreen';
import { TestsScreen } from './tab/TestsScreen';
import { TestProgressEffects } from './TestProgressEffects';

export const assessmentsFeature = {
  tabScreens: { TestsTab: TestsScreen },
  screens: {
    QuickTest: QuickTestScreen,
    DetailedTest: DetailedTestScreen,
    EligibilityCheck: EligibilityCheckScreen,
    TestResult: TestResultScreen,
    TestSummary: TestSummaryScreen,
    TestHistory: TestHistoryScreen,
  },
  SessionEffects: TestProgressEffects,
};
