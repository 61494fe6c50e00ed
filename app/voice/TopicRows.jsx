import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '@/components';

/** Returns the rows' text, for reading aloud. */
export function formatTopics(t, topics) {
  return topics
    .map(({ messageKey }) => `${t(`${messageKey}.title`)}. ${t(`${messageKey}.body`)}`)
    .join(' ');
}

/** Each of `topics` is `{ messageKey, icon, tone }`, whose message has a `title` and a `body`. */
export function TopicRows({ topics, messageParams }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {topics.map(({ messageKey, icon, tone }) => (
        <ListRow
          key={messageKey}
          icon={icon}
          tone={tone}
          title={t(`${messageKey}.title`)}
          description={t(`${messageKey}.body`, messageParams)}
        />
      ))}
    </RowGroup>
  );
}
