import { ARTICLE_CATEGORIES, validateArticle } from '@naranhi/domain';
import { useTranslation } from 'react-i18next';
import { Card, FormField, SelectField } from '@/components';
import { getArticle, saveArticle } from '@/services/articleService';
import { ArticleByline } from '../ArticleByline';
import { Reader } from '../Reader';
import { ContentEditor } from './ContentEditor';
import { TextFields } from './TextFields';

function Fields({ control }) {
  const { t } = useTranslation();
  const options = ARTICLE_CATEGORIES.map((value) => ({
    value,
    label: t(`content.categories.${value}`),
  }));
  return (
    <Card>
      <FormField
        control={control}
        name="category"
        as={SelectField}
        icon="albums-outline"
        label={t('content.category')}
        options={options}
      />
      <TextFields control={control} />
    </Card>
  );
}

function Preview({ values, record }) {
  return (
    <Reader {...values}>
      <ArticleByline article={{ ...record, ...values }} />
    </Reader>
  );
}

export function ArticleEditorScreen({ route }) {
  const { t } = useTranslation();
  const { id, category: initialCategory = null } = route.params;
  const contentType = {
    resource: 'articles',
    getRecord: getArticle,
    saveRecord: saveArticle,
    getFormValues: ({ category = initialCategory, title = '', body = '' } = {}) => ({
      category,
      title,
      body,
    }),
    validate: validateArticle,
    Fields,
    Preview,
  };
  return (
    <ContentEditor
      id={id}
      title={t(id ? 'publishing.editArticle' : 'publishing.create.articles')}
      contentType={contentType}
    />
  );
}
