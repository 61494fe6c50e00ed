import { ARTICLE_TOPICS, EVENT_PHASES } from '@naranhi/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, FilterChips, ListScreen } from '@/components';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { listArticles } from '@/services/articleService';
import { listEvents } from '@/services/eventService';
import { PERSISTED_QUERY_OPTIONS } from '@/services/queryClient';
import { ArticleListItem } from './ArticleListItem';
import { EventListItem } from './EventListItem';
import { SectionTabs } from './SectionTabs';

function NewsList({ section, filters, query, renderItem }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListScreen
      title={t('tabs.NewsTab')}
      query={query}
      renderItem={(item) => renderItem(item, item.id === query.data?.[0]?.id)}
      header={
        <>
          <SectionTabs
            value={section}
            onChange={(newSection) => navigation.setParams({ section: newSection })}
          />
          {filters}
        </>
      }
      emptyState={
        <EmptyState
          title={t(`content.empty.${section}`)}
          description={t('content.emptyDescription')}
          action={{
            variant: 'secondary',
            icon: 'refresh',
            label: t('content.refresh'),
            onPress: query.refetch,
          }}
        />
      }
    />
  );
}

function ArticleList({ section }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [topic, setTopic] = useState(null);
  const category = section === 'cases' ? 'case' : topic;
  const query = usePagedQuery({
    queryKey: ['articles', 'list', category],
    fetchPage: (cursor) => listArticles({ category, cursor }),
    ...PERSISTED_QUERY_OPTIONS,
  });
  const options = [
    { value: null, label: t('common.all') },
    ...ARTICLE_TOPICS.map((value) => ({ value, label: t(`content.categories.${value}`) })),
  ];

  return (
    <NewsList
      section={section}
      query={query}
      filters={
        section === 'articles' && (
          <FilterChips
            label={t('content.category')}
            options={options}
            value={topic}
            onChange={setTopic}
          />
        )
      }
      renderItem={(article, isFirst) => (
        <ArticleListItem
          article={article}
          isFeatured={isFirst}
          onPress={() => navigation.navigate('Article', { articleId: article.id })}
        />
      )}
    />
  );
}

function EventList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [phase, setPhase] = useState('open');
  const query = usePagedQuery({
    queryKey: ['events', 'list', phase],
    fetchPage: (cursor) => listEvents({ phase, cursor }),
  });
  const options = EVENT_PHASES.map((value) => ({ value, label: t(`events.statuses.${value}`) }));

  return (
    <NewsList
      section="events"
      query={query}
      filters={
        <FilterChips
          label={t('events.phase')}
          options={options}
          value={phase}
          onChange={setPhase}
        />
      }
      renderItem={(event, isFirst) => (
        <EventListItem
          event={event}
          isFeatured={isFirst}
          onPress={() => navigation.navigate('Event', { eventId: event.id })}
        />
      )}
    />
  );
}

export function NewsScreen({ route }) {
  const section = route.params?.section ?? 'articles';
  return section === 'events' ? <EventList /> : <ArticleList section={section} />;
}
