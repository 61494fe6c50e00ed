import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { QueryState, Screen } from '@/components';
import { getArticle } from '@/services/articleService';
import { PERSISTED_QUERY_OPTIONS } from '@/services/queryClient';
import { ArticleByline } from './ArticleByline';
import { ReadContentButton } from './ReadContentButton';
import { Reader } from './Reader';

export function ArticleScreen({ route }) {
  const { articleId } = route.params;
  const { t } = useTranslation();
  const query = useQuery({
    queryKey: ['articles', articleId],
    queryFn: () => getArticle(articleId),
    ...PERSISTED_QUERY_OPTIONS,
  });

  return (
    <Screen
      title={t(
        query.data?.category === 'case' ? 'content.sections.cases' : 'content.sections.articles',
      )}
      headerAction={query.data && <ReadContentButton content={query.data} />}
    >
      <QueryState query={query}>
        {(article) => (
          <Reader {...article}>
            <ArticleByline article={article} />
          </Reader>
        )}
      </QueryState>
    </Screen>
  );
}
