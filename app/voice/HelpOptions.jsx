import { DEMENTIA_HELPLINE_PHONE } from '@/constants/phoneNumbers';
import { TopicRows } from './TopicRows';

const TOPICS = [
  { messageKey: 'voice.help.center', icon: 'medkit', tone: 'green' },
  { messageKey: 'voice.help.helpline', icon: 'call', tone: 'blue' },
];

export function HelpOptions() {
  return <TopicRows topics={TOPICS} messageParams={{ phone: DEMENTIA_HELPLINE_PHONE }} />;
}
