import { useTranslation } from 'react-i18next';
import { Badge, Card, Heading, ListRow, ReadAloudButton, RowGroup, Text } from '@/components';
import { useIsStackedLayout } from '@/hooks/useTextScale';
import { buildServiceOption, FactRow, formatWeekdays } from '../shared';
import { formatPay, formatShift, formatShiftTime } from './labels';

/** `children` go below the first card. */
export function JobPostDetails({ post, children }) {
  const { t } = useTranslation();
  const isStacked = useIsStackedLayout();
  const { label, icon } = buildServiceOption(post.serviceType);
  const weeklyHours = t('jobs.weeklyHours', { hours: post.hoursPerWeek });

  return (
    <>
      <Card isHero spacing="compact">
        <Badge label={label} icon={icon} />
        <Text variant="heading" color="white" role="heading">
          {post.title}
        </Text>
        <Text variant={isStacked ? 'question' : 'title'} color="white">
          {formatPay(post)}
        </Text>
      </Card>
      {children}
      <Card>
        <FactRow icon="location" tone="green" label={t('jobs.area')} value={post.areaName} />
        <FactRow
          icon="calendar"
          tone="blue"
          label={t('jobs.weekdays')}
          value={`${formatWeekdays(post.weekdays)} (${weeklyHours})`}
        />
        <FactRow icon="time" tone="amber" label={t('jobs.times')} value={formatShift(post)} />
      </Card>
      {post.description ? (
        <Card spacing="compact">
          <Heading title={t('jobs.description')} />
          <Text>{post.description}</Text>
        </Card>
      ) : null}
      <RowGroup>
        <ListRow icon="business" title={post.center.name} description={post.center.address} />
      </RowGroup>
    </>
  );
}

export function JobPostReadAloudButton({ post }) {
  const { t } = useTranslation();
  const sentences = [
    post.center.name,
    post.title,
    formatPay(post),
    post.areaName,
    post.weekdays.map((day) => t(`weekdays.long.${day}`)).join(', '),
    t('jobs.spokenShift', {
      start: formatShiftTime(post.startTime),
      end: formatShiftTime(post.endTime),
    }),
    post.description,
  ];
  return <ReadAloudButton text={sentences.join('. ')} />;
}
