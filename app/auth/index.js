import { PrivacyScreen } from '../settings/PrivacyScreen';
import { CodeScreen } from './CodeScreen';
import { ConsentScreen } from './ConsentScreen';
import { RoleScreen } from './RoleScreen';
import { WelcomeScreen } from './WelcomeScreen';

export const signInScreens = {
  Welcome: WelcomeScreen,
  SignInCode: CodeScreen,
  Privacy: PrivacyScreen,
};
export const signUpScreens = {
  RoleChoice: RoleScreen,
  Consent: ConsentScreen,
  Privacy: PrivacyScreen,
};
