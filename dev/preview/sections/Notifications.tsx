import type {PreviewProps} from '../SystemOverlays';
import {useObservable} from '../useObservable';

export default function Notifications({services: {push}}: PreviewProps) {
  const permission = useObservable(push.permission);
  const [nextReminder] = useObservable(push.scheduledReminders);
  return (
    <section>
      <h2>Notifications</h2>
      <label>
        <input
          type="checkbox"
          checked={permission === 'granted'}
          onChange={({target}) =>
            push.permission.setValue(target.checked ? 'granted' : 'denied')
          }
        />
        Allowed by the system
      </label>
      <button
        disabled={!nextReminder || permission !== 'granted'}
        onClick={() => push.showLocal(nextReminder)}>
        Show the next reminder now
      </button>
    </section>
  );
}
