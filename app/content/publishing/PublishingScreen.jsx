import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, ListScreen } from '@/components';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { listOperatorArticles } from '@/services/articleService';
import { listEvents } from '@/services/eventService';
import { ArticleListItem } from '../ArticleListItem';
import { EventListItem } from '../EventListItem';
import { SectionTabs } from '../SectionTabs';

const SECTIONS = {
  articles: { resource: 'articles', listItems: listOperatorArticles, editorName: 'ArticleEditor' },
  cases: {
    resource: 'articles',
    listItems: listOperatorArticles,
    editorName: 'ArticleEditor',
    category: 'case',
  },
  events: { resource: 'events', listItems: listEvents, editorName: 'EventEditor' },
};

export function PublishingScreen({ navigation }) {
  const { t } = useTranslation();
  const [section, setSection] = useState('articles');
  const { resource, listItems, editorName, category } = SECTIONS[section];
  const query = usePagedQuery({
    queryKey: [resource, 'operator', section],
    fetchPage: (cursor) => listItems({ category, cursor }),
  });

  function renderItem(item) {
    const openEditor = () => navigation.navigate(editorName, { id: item.id });
    return item.category ? (
      <ArticleListItem article={item} onPress={openEditor} />
    ) : (
      <EventListItem event={item} onPress={openEditor} />
    );
  }

  return (
    <ListScreen
      title={t('tabs.ContentTab')}
      query={query}
      renderItem={renderItem}
      header={<SectionTabs value={section} onChange={setSection} />}
      emptyState={
        <EmptyState
          title={t(`content.empty.${section}`)}
          description={t('publishing.emptyDescription')}
        />
      }
      footer={
        <Button
          icon="add"
          label={t(`publishing.create.${section}`)}
          onPress={() => navigation.navigate(editorName, { category })}
        />
      }
    />
  );
}
