import {memo} from 'react';

import {Card, Column, Text} from '../../components';
import {ArticleMetadata} from './ArticleMetadata';
import type {Article} from './useGuide';

interface ArticleCardProps {
  article: Article;
  onPress: (articleId: string) => void;
}

export const ArticleCard = memo(function ArticleCardContent({
  article,
  onPress,
}: ArticleCardProps) {
  return (
    <Card onPress={() => onPress(article.id)}>
      <Column gap="xs">
        <Text variant="heading">{article.title}</Text>
        {article.summary ? (
          <Text variant="secondary">{article.summary}</Text>
        ) : null}
      </Column>
      <ArticleMetadata article={article} />
    </Card>
  );
});
