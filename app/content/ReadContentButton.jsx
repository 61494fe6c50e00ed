import { parseArticleBody } from '@naranhi/domain';
import { ReadAloudButton } from '@/components';

/** Reads an article or an event in the language of its text, whichever the app is set to. */
export function ReadContentButton({ content: { title, body } }) {
  const text = [title, ...parseArticleBody(body).map((block) => block.text)].join('\n');
  return <ReadAloudButton text={text} language={/[가-힣]/.test(text) ? 'ko' : 'en'} />;
}
