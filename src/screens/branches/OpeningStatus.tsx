import {useTranslation} from 'react-i18next';

import type {Branch} from '../../api/types.generated';
import {Text} from '../../components';
import {useNow} from '../../utils/useNow';
import {getOpeningState, type OpeningState} from './openingHours';
import {useClockTime} from './useClockTime';

/** Shows "Abierto · cierra a las 18:00" and the like, in the branch's time zone. */
export function OpeningStatus({branch}: {branch: Branch}) {
  const {t} = useTranslation();
  const formatClockTime = useClockTime();
  const state = getOpeningState(branch, new Date(useNow()));
  const isOpen = state.kind === 'open' || state.kind === 'openAllDay';

  function describeChange(change: Exclude<OpeningState, {kind: 'closed'}>) {
    if (change.kind === 'openAllDay') {
      return t('branches.opening.allDay');
    }
    if (change.kind === 'open') {
      return t('branches.opening.closesAt', {
        time: formatClockTime(change.closesAt),
      });
    }
    const time = formatClockTime(change.opensAt);
    if (change.dayOffset > 1) {
      return t('branches.opening.opensOn', {
        time,
        weekday: t(`branches.weekdays.${change.weekday}`),
      });
    }
    return t(
      change.dayOffset === 0
        ? 'branches.opening.opensToday'
        : 'branches.opening.opensTomorrow',
      {time},
    );
  }

  return (
    <Text variant="secondary">
      <Text variant="label" color={isOpen ? 'success' : 'error'}>
        {t(isOpen ? 'branches.opening.open' : 'branches.opening.closed')}
      </Text>
      {state.kind !== 'closed' && ` · ${describeChange(state)}`}
    </Text>
  );
}
