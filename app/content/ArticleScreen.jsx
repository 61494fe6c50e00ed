import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { QueryState, ReadAloudButton, Screen } from '@/components';
import { getArticle } from '@/services/articleService';
import { PERSISTED_QUERY_OPTIONS } from '@/services/queryClient';
import { ArticleByline } from './ArticleByline';
import { getSpokenText, Reader } from './Reader';

export function ArticleScreen({ route }) {
  const { articleId } = route.params;
  const { t } = useTranslation();
  const query = useQuery({
    queryKey: ['articles', articleId],
    queryFn: () => getArticle(articleId),
    ...PERSISTED_QUERY_OPTIONS,
  });
  const spokenText = query.data && getSpokenText(query.data);

  // An article is written in one language, whichever the app is set to.
  return (
    <Screen
      title={t(
        query.data?.category === 'case' ? 'content.sections.cases' : 'content.sections.articles',
      )}
      headerAction={
        spokenText && (
          <ReadAloudButton text={spokenText} language={/[가-힣]/.test(spokenText) ? 'ko' : 'en'} />
        )
      }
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
