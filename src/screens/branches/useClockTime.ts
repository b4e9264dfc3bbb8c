import {useDateFormat} from '../../utils/useDateFormat';

/** Returns a formatter for a branch's `HH:mm` times, which no time zone shifts. */
export function useClockTime() {
  const {formatDate} = useDateFormat();
  return (time: string) => formatDate(`2000-01-01T${time}:00`, 'time');
}
