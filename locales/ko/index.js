import { mergeMessages } from '../mergeMessages';
import applications from './applications.json';
import assessments from './assessments.json';
import attachments from './attachments.json';
import auth from './auth.json';
import cards from './cards.json';
import centers from './centers.json';
import common from './common.json';
import content from './content.json';
import costs from './costs.json';
import delivery from './delivery.json';
import hiring from './hiring.json';
import home from './home.json';
import matches from './matches.json';
import notifications from './notifications.json';
import settings from './settings.json';
import system from './system.json';
import voice from './voice.json';

export default mergeMessages([
  applications,
  assessments,
  attachments,
  auth,
  cards,
  centers,
  common,
  content,
  costs,
  delivery,
  hiring,
  home,
  matches,
  notifications,
  settings,
  system,
  voice,
]);
