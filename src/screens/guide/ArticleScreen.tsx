import {useTranslation} from 'react-i18next';

import {
  Card,
  Column,
  Divider,
  EmptyState,
  Header,
  OfflineBanner,
  QueryContent,
  Screen,
  SectionTitle,
  Skeleton,
  SkeletonBlock,
  Text,
} from '../../components';
import type {ScreenProps} from '../../navigation/types';
import {useDateFormat} from '../../utils/useDateFormat';
import {StudyLinks} from '../studies/StudyLinks';
import {useStudies} from '../studies/useStudies';
import {ArticleBody} from './ArticleBody';
import {ArticleMetadata} from './ArticleMetadata';
import {useGuide, type Article} from './useGuide';

export function ArticleScreen({navigation, route}: ScreenProps<'Article'>) {
  const {t} = useTranslation();
  const guide = useGuide();
  const article = guide.data?.articles.find(
    ({id}) => id === route.params.articleId,
  );

  return (
    <Screen header={<Header title={t('guide.title')} />}>
      <QueryContent query={guide} skeleton={<ArticleSkeleton />}>
        {() =>
          article ? (
            <>
              <OfflineBanner lastUpdatedAt={guide.updatedAt} />
              <ArticleContent article={article} />
            </>
          ) : (
            <EmptyState
              icon="book-outline"
              badgeIcon="search"
              title={t('guide.article.notFoundTitle')}
              message={t('guide.article.notFoundMessage')}
              action={{
                label: t('guide.noMatches.showAll'),
                onPress: () => navigation.popTo('Guide'),
              }}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}

function ArticleContent({article}: {article: Article}) {
  const {t} = useTranslation();
  const {formatDate} = useDateFormat();
  const {studiesById} = useStudies();
  const relatedStudies = (article.relatedStudyIds ?? []).flatMap(
    id => studiesById.get(id) ?? [],
  );
  return (
    <>
      <Card>
        <ArticleMetadata article={article} />
        <Text role="heading" variant="figure">
          {article.title}
        </Text>
        <ArticleBody blocks={article.blocks} />
        <Divider />
        <Column gap="xs">
          <Text variant="label">
            {t('guide.article.source', {source: article.source})}
          </Text>
          <Text variant="caption">
            {t('guide.article.updatedAt', {
              date: formatDate(article.updatedAt, 'longDate'),
            })}
          </Text>
          <Text variant="caption">{t('guide.article.disclaimer')}</Text>
        </Column>
      </Card>
      {relatedStudies.length > 0 && (
        <>
          <SectionTitle title={t('guide.article.relatedStudies')} />
          <StudyLinks studies={relatedStudies} />
        </>
      )}
    </>
  );
}

function ArticleSkeleton() {
  return (
    <Skeleton>
      <Card>
        <SkeletonBlock width={96} height={20} />
        <SkeletonBlock width="80%" height={28} />
        {Array.from({length: 10}, (_, index) => (
          <SkeletonBlock key={index} width={index % 5 === 4 ? '55%' : '100%'} />
        ))}
      </Card>
    </Skeleton>
  );
}
