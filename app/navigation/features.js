import { applicationsFeature } from '../applications';
import { assessmentsFeature } from '../assessments';
import { cardsFeature } from '../cards';
import { centersFeature } from '../centers';
import { contentFeature } from '../content';
import { costsFeature } from '../costs';
import { deliveryFeature } from '../delivery';
import { hiringFeature } from '../hiring';
import { homeFeature } from '../home';
import { matchesFeature } from '../matches';
import { notificationsFeature } from '../notifications';
import { operatorDataFeature } from '../operatorData';
import { partnersFeature } from '../partners';
import { pushFeature } from '../push';
import { settingsFeature } from '../settings';
import { syncFeature } from '../sync';
import { voiceFeature } from '../voice';

/**
 * A feature declares any of:
 * - `screens` and `tabScreens`: components by route name;
 * - `notificationTypes`: `{ role, icon, tone, getRoute(notification), Subject? }` by notification
 *   type, where `<Subject targetId>` names the person that the record is about;
 * - `SessionEffects`: a component that stays mounted while the user is signed in.
 */
const features = [
  applicationsFeature,
  assessmentsFeature,
  cardsFeature,
  centersFeature,
  contentFeature,
  costsFeature,
  deliveryFeature,
  hiringFeature,
  homeFeature,
  matchesFeature,
  notificationsFeature,
  operatorDataFeature,
  partnersFeature,
  pushFeature,
  settingsFeature,
  syncFeature,
  voiceFeature,
];

const mergeDeclarations = (key) => Object.assign({}, ...features.map((feature) => feature[key]));

export const screens = mergeDeclarations('screens');
export const tabScreens = mergeDeclarations('tabScreens');
export const notificationTypes = mergeDeclarations('notificationTypes');
export const sessionEffects = features.flatMap((feature) => feature.SessionEffects ?? []);
