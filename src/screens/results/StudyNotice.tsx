import {useTranslation} from 'react-i18next';

import type {Order, OrderStudy} from '../../api/types.generated';
import {Notice} from '../../components';
import {useDateFormat} from '../../utils/useDateFormat';
import {isInterrupted} from './studyStatus';
import {useCallBranch} from './useCallBranch';

interface StudyNoticeProps {
  order: Order;
  study: OrderStudy;
}

/** Explains an interruption or a correction, with the lab's own note when it sent one. */
export function StudyNotice({order, study}: StudyNoticeProps) {
  const {t} = useTranslation();
  const callBranch = useCallBranch(order);
  const {formatDate} = useDateFormat();
  const {status, statusNote, correctedAt} = study;
  const appendToNote = (message: string) =>
    statusNote ? `${statusNote}\n${message}` : message;

  if (isInterrupted(status)) {
    return (
      <Notice
        tone={status === 'cancelled' ? 'info' : 'warning'}
        title={t(`results.interruption.${status}.title`)}
        message={appendToNote(t(`results.interruption.${status}.message`))}
        action={{label: t('common.callBranch'), onPress: callBranch}}
      />
    );
  }
  if (correctedAt) {
    return (
      <Notice
        icon="create-outline"
        title={t('results.result.correctedTitle', {
          date: formatDate(correctedAt, 'date', order.timeZone),
        })}
        message={appendToNote(t('results.result.correctedMessage'))}
      />
    );
  }
  return statusNote ? <Notice message={statusNote} /> : null;
}
