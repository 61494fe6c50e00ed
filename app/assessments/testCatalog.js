import { DETAILED_TEST_ITEMS, QUICK_TEST_ITEMS } from '@naranhi/domain';

export const TESTS_BY_KIND = {
  quick: {
    icon: 'timer',
    tone: 'purple',
    routeName: 'QuickTest',
    questionCount: QUICK_TEST_ITEMS.length,
  },
  detailed: {
    icon: 'clipboard',
    tone: 'blue',
    routeName: 'DetailedTest',
    // The dementia question follows the items.
    questionCount: DETAILED_TEST_ITEMS.length + 1,
  },
  voice: { icon: 'mic', tone: 'rose', routeName: 'VoiceCheck' },
  eligibility: { icon: 'shield-checkmark', tone: 'green', routeName: 'EligibilityCheck' },
};

export const AREA_ICONS = {
  physical: { icon: 'body', tone: 'blue' },
  cognitive: { icon: 'bulb', tone: 'amber' },
  behavior: { icon: 'chatbubbles', tone: 'teal' },
  nursing: { icon: 'medkit', tone: 'rose' },
  rehabilitation: { icon: 'walk', tone: 'green' },
};
