import {useTranslation} from 'react-i18next';

import type {LabProfile} from '../../api/types.generated';
import {
  EmptyState,
  Header,
  ListGroup,
  ListRow,
  OfflineBanner,
  QueryContent,
  Screen,
  SectionTitle,
  Skeleton,
  SkeletonCards,
  Text,
} from '../../components';
import {openTab} from '../../navigation/navigationRef';
import {formatEmail} from '../auth/email';
import {CallRow} from '../branches/CallRow';
import {useExternalLink} from '../branches/useExternalLink';
import {CertificationCard} from './CertificationCard';
import {useGuide} from './useGuide';

export function CertificationsScreen() {
  const {t} = useTranslation();
  const guide = useGuide();
  return (
    <Screen
      header={<Header title={t('guide.certifications.title')} />}
      onRefresh={guide.refetch}>
      <QueryContent
        query={guide}
        skeleton={
          <Skeleton>
            <SkeletonCards hasBadge />
          </Skeleton>
        }>
        {({labProfile}) =>
          labProfile ? (
            <>
              <OfflineBanner lastUpdatedAt={guide.updatedAt} />
              <LabDetails profile={labProfile} />
            </>
          ) : (
            <EmptyState
              icon="ribbon-outline"
              title={t('guide.certifications.emptyTitle')}
              message={t('guide.certifications.emptyMessage')}
              action={{
                label: t('branches.noMatches.showAll'),
                onPress: () => openTab('Branches'),
              }}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}

function LabDetails({profile}: {profile: LabProfile}) {
  const {t} = useTranslation();
  const openLink = useExternalLink();
  return (
    <>
      <SectionTitle title={profile.name} />
      <ListGroup hasIcons>
        <CallRow phone={profile.phone} />
        <ListRow
          icon="mail-outline"
          title={t('guide.certifications.email')}
          subtitle={formatEmail(profile.email)}
          onPress={() =>
            openLink(browser => browser.openUrl(`mailto:${profile.email}`))
          }
        />
        {profile.address ? (
          <ListRow
            icon="business-outline"
            title={t('guide.certifications.address')}
            subtitle={profile.address}
          />
        ) : null}
      </ListGroup>
      <SectionTitle title={t('guide.certifications.heading')} />
      {profile.certifications.length === 0 && (
        <Text color="textSecondary">{t('guide.certifications.none')}</Text>
      )}
      {profile.certifications.map((certification, index) => (
        <CertificationCard key={index} certification={certification} />
      ))}
    </>
  );
}
