import {memo} from 'react';
import {useTranslation} from 'react-i18next';

import {Badge, Card, Column, Row, Text} from '../../components';
import type {Article} from './useGuide';

interface ArticleCardProps {
  article: Article;
  onPress: (articleId: string) => void;
}

export const ArticleCard = memo(function ArticleCardContent({
  article,
  onPress,
}: ArticleCardProps) {
  const {t} = useTranslation();
  return (
    <Card onPress={() => onPress(article.id)}>
      <Column gap="xs">
        <Text variant="heading">{article.title}</Text>
        {article.summary ? (
          <Text variant="secondary">{article.summary}</Text>
        ) : null}
      </Column>
      <Row wrap gap="sm">
        <Badge icon="book-outline" label={article.topic} />
        <Text variant="caption">
          {t('guide.readingTime', {count: article.readingMinutes})}
        </Text>
      </Row>
    </Card>
  );
});
