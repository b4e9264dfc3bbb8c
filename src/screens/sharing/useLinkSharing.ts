import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useErrorMessage} from '../../api/errorMessage';
import {useCreateDoctorLinkMutation} from '../../api/sharing';
import type {
  CreatedDoctorLink,
  DoctorLinkInput,
} from '../../api/types.generated';
import {showToast} from '../../components';
import {useServices} from '../../context/ServicesContext';
import {useDateFormat} from '../../utils/useDateFormat';

/** The server returns a link's URL once, so only `createdLinks` can be sent again. */
export function useLinkSharing(orderId: string) {
  const {t} = useTranslation();
  const {files} = useServices();
  const {formatDate} = useDateFormat();
  const getErrorMessage = useErrorMessage();
  const [requestLink] = useCreateDoctorLinkMutation();
  const [createdLinks, setCreatedLinks] = useState<CreatedDoctorLink[]>([]);

  async function shareLink({url, expiresAt}: CreatedDoctorLink) {
    try {
      await files.shareText(
        t('sharing.links.message', {
          url,
          date: formatDate(expiresAt, 'longDate'),
        }),
      );
    } catch {
      showToast(t('sharing.links.shareFailed'), 'error');
    }
  }

  async function createAndShareLink(doctorLinkInput: DoctorLinkInput) {
    const {data: link, error} = await requestLink({orderId, doctorLinkInput});
    if (!link) {
      showToast(getErrorMessage(error), 'error');
      return;
    }
    setCreatedLinks(links => [...links, link]);
    await shareLink(link);
  }

  return {createdLinks, createAndShareLink, shareLink};
}
