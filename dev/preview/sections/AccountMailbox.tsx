import {useState, type FormEvent} from 'react';

import {fetchNewestMessage, findSignInCode, type MailMessage} from '../mailbox';
import type {PreviewProps} from '../SystemOverlays';

export default function AccountMailbox({services}: PreviewProps) {
  const [address, setAddress] = useState('ana@example.com');
  const [message, setMessage] = useState<MailMessage | null>();

  async function handleSubmit(event: FormEvent) {
    event.preventDefault();
    setMessage((await fetchNewestMessage(services.apiUrl, address)) ?? null);
  }

  return (
    <section>
      <h2>Mailbox</h2>
      <p>Any address signs in. ana@example.com has the sample history.</p>
      <form className="row" onSubmit={handleSubmit}>
        <input
          type="email"
          aria-label="Recipient"
          value={address}
          onChange={event => setAddress(event.target.value)}
        />
        <button>Check</button>
      </form>
      {message === null && <p>No mail for this address.</p>}
      {message && (
        <p>
          {message.subject}
          <br />
          <strong>{findSignInCode(message)}</strong>
        </p>
      )}
    </section>
  );
}
