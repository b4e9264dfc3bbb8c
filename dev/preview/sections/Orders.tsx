import {useCallback, useEffect, useState} from 'react';

import type {PreviewProps} from '../SystemOverlays';

interface NextStep {
  orderId: string;
  folio: string;
  personName: string;
  studyId: string;
  status: string;
}

export default function Orders({services: {apiUrl}}: PreviewProps) {
  const [steps, setSteps] = useState<NextStep[]>([]);
  const [selectedOrderId, setSelectedOrderId] = useState<string>();
  const [message, setMessage] = useState('');
  const step =
    steps.find(({orderId}) => orderId === selectedOrderId) ?? steps.at(0);

  const loadSteps = useCallback(() => {
    fetch(`${apiUrl}/dev/orders`)
      .then(async response =>
        setSteps(response.ok ? await response.json() : []),
      )
      .catch(() => setSteps([]));
  }, [apiUrl]);
  useEffect(loadSteps, [loadSteps]);

  async function advanceOrder({orderId, studyId, status}: NextStep) {
    const response = await fetch(`${apiUrl}/dev/orders/${orderId}/advance`, {
      method: 'POST',
    });
    setMessage(
      response.ok
        ? `${studyId} is now ${status}.`
        : `The server answered ${response.status}.`,
    );
    loadSteps();
  }

  return (
    <section>
      <h2>Orders</h2>
      <p>
        Folio H4T8R2WN6C opens with code 482910. P3N7D5XK2M has the same code,
        and Ana can add it to her account.
      </p>
      <select
        aria-label="Order"
        value={step?.orderId}
        onFocus={loadSteps}
        onChange={({target}) => setSelectedOrderId(target.value)}>
        {steps.map(({orderId, folio, personName}) => (
          <option key={orderId} value={orderId}>
            {folio}, {personName}
          </option>
        ))}
      </select>
      {step && (
        <button onClick={() => advanceOrder(step)}>
          Move {step.studyId} to {step.status}
        </button>
      )}
      {message && <p>{message}</p>}
    </section>
  );
}
