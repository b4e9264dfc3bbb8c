import {useTranslation} from 'react-i18next';

import {Badge, Row, Text} from '../../components';
import type {Article} from './useGuide';

/** An article's topic and reading time. */
export function ArticleMetadata({article}: {article: Article}) {
  const {t} = useTranslation();
  return (
    <Row wrap gap="sm">
      <Badge icon="book-outline" label={article.topic} />
      <Text variant="caption">
        {t('guide.readingTime', {count: article.readingMinutes})}
      </Text>
    </Row>
  );
}
