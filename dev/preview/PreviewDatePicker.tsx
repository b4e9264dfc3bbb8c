import {useState} from 'react';
import {createPortal} from 'react-dom';

import type {DatePickerProps} from '../../src/services/views';
import {SystemSheet} from './SystemSheet';

export function PreviewDatePicker({
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  const [date, setDate] = useState(value);
  return createPortal(
    <form
      onSubmit={event => {
        event.preventDefault();
        onConfirm(date);
      }}>
      <SystemSheet title={title} onClose={onCancel}>
        <input
          required
          type="date"
          aria-label="Date"
          min={minimumDate}
          max={maximumDate}
          value={date}
          onChange={event => setDate(event.target.value)}
        />
        <button type="submit">OK</button>
      </SystemSheet>
    </form>,
    document.body,
  );
}
