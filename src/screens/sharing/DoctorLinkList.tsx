import {useTranslation} from 'react-i18next';

import type {CreatedDoctorLink, DoctorLink} from '../../api/types.generated';
import {
  Notice,
  SectionTitle,
  Skeleton,
  SkeletonCards,
  type QueryState,
} from '../../components';
import {DoctorLinkCard} from './DoctorLinkCard';

interface DoctorLinkListProps {
  query: QueryState<DoctorLink[]>;
  createdLinks: CreatedDoctorLink[];
  onShare: (link: CreatedDoctorLink) => Promise<void>;
}

/** An order's links. A failure is only a notice, since creating a link does not depend on the list. */
export function DoctorLinkList({
  query,
  createdLinks,
  onShare,
}: DoctorLinkListProps) {
  const {t} = useTranslation();
  const {data: links, isFetching, refetch} = query;
  if (!links) {
    return isFetching ? (
      <Skeleton>
        <SkeletonCards count={1} leading="none" />
      </Skeleton>
    ) : (
      <Notice
        tone="warning"
        title={t('sharing.links.listFailed')}
        action={{label: t('common.retry'), onPress: refetch}}
      />
    );
  }
  return (
    <>
      {links.length > 0 && (
        <SectionTitle title={t('sharing.links.listTitle')} />
      )}
      {links.map(link => {
        const createdLink = createdLinks.find(({id}) => id === link.id);
        return (
          <DoctorLinkCard
            key={link.id}
            link={link}
            onShare={createdLink && (() => onShare(createdLink))}
          />
        );
      })}
    </>
  );
}
