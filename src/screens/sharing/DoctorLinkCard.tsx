import {useTranslation} from 'react-i18next';

import {useErrorMessage} from '../../api/errorMessage';
import {useRevokeDoctorLinkMutation} from '../../api/sharing';
import type {DoctorLink} from '../../api/types.generated';
import {
  Badge,
  Button,
  ButtonRow,
  Card,
  Column,
  Divider,
  Icon,
  Row,
  showToast,
  Text,
  useConfirm,
} from '../../components';
import {useIsOnline} from '../../store/hooks';
import {useDateFormat} from '../../utils/useDateFormat';

interface DoctorLinkCardProps {
  link: DoctorLink;
  /** Present only while the link's URL is still known. */
  onShare?: () => Promise<void>;
}

export function DoctorLinkCard({link, onShare}: DoctorLinkCardProps) {
  const {t} = useTranslation();
  const {formatDate} = useDateFormat();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const [requestRevocation, {isLoading: isRevoking}] =
    useRevokeDoctorLinkMutation();
  const {status, createdAt, expiresAt, openingCount, lastOpenedAt} = link;
  const isActive = status === 'active';

  async function revokeLink() {
    const isConfirmed = await confirm({
      title: t('sharing.links.revokeTitle'),
      message: t('sharing.links.revokeMessage'),
      confirmLabel: t('sharing.links.revoke'),
      destructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    const {error} = await requestRevocation({linkId: link.id});
    if (error) {
      showToast(getErrorMessage(error), 'error');
    } else {
      showToast(t('sharing.links.revoked'));
    }
  }

  return (
    <Card>
      <Row gap="sm" align="flex-start" stackOnLargeText>
        <Column fill>
          <Text variant="bodyStrong">
            {t('sharing.links.createdOn', {
              date: formatDate(createdAt, 'date'),
            })}
          </Text>
          {status !== 'revoked' && (
            <Text variant="secondary">
              {t(`sharing.links.${isActive ? 'expiresOn' : 'expiredOn'}`, {
                date: formatDate(expiresAt, 'dateTime'),
              })}
            </Text>
          )}
        </Column>
        <Badge
          label={t(`sharing.links.status.${status}`)}
          tone={isActive ? 'solid' : 'neutral'}
        />
      </Row>
      <Row gap="sm">
        <Icon
          name={lastOpenedAt ? 'eye-outline' : 'eye-off-outline'}
          size={18}
          color="textSecondary"
        />
        <Column fill>
          <Text variant="secondary">
            {lastOpenedAt
              ? t('sharing.links.opened', {
                  count: openingCount,
                  date: formatDate(lastOpenedAt, 'dateTime'),
                })
              : t('sharing.links.neverOpened')}
          </Text>
        </Column>
      </Row>
      {isActive && onShare && (
        <Text variant="caption">{t('sharing.links.shownOnce')}</Text>
      )}
      {isActive && !onShare && <Divider />}
      {isActive && (
        <ButtonRow>
          {onShare && (
            <Button
              size="small"
              variant="secondary"
              icon="share-outline"
              label={t('common.share')}
              onPress={onShare}
            />
          )}
          <Button
            size="small"
            variant="destructiveText"
            label={t('sharing.links.revoke')}
            accessibilityLabel={t('sharing.links.revokeLabel', {
              date: formatDate(createdAt, 'dateTime'),
            })}
            disabled={!isOnline}
            loading={isRevoking}
            // Returning the promise would show progress behind the confirmation.
            onPress={() => {
              revokeLink();
            }}
          />
        </ButtonRow>
      )}
    </Card>
  );
}
