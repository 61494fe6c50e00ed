import { CreditsScreen } from './CreditsScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { PrivacyScreen } from './PrivacyScreen';
import { ProfileScreen } from './ProfileScreen';
import { SettingsScreen } from './SettingsScreen';

export const settingsFeature = {
  tabScreens: { SettingsTab: SettingsScreen },
  screens: {
    Credits: CreditsScreen,
    DeleteAccount: DeleteAccountScreen,
    Privacy: PrivacyScreen,
    Profile: ProfileScreen,
  },
};
