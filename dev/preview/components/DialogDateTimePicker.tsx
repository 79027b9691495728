import {useState} from 'react';
import {Modal} from 'react-native';

import type {DateTimePickerProps} from '../../../app/platform/components';

export function DialogDateTimePicker({
  mode,
  value,
  locale,
  labels,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const [selectedValue, setSelectedValue] = useState(value);
  return (
    <Modal
      visible
      transparent
      aria-label={labels.title}
      onRequestClose={onCancel}>
      <form
        className="system-dialog"
        lang={locale}
        action={() => onConfirm(selectedValue)}>
        <label>
          {labels.title}
          <input
            type={mode}
            required
            value={selectedValue}
            onChange={event => setSelectedValue(event.target.value)}
          />
        </label>
        <footer>
          <button type="button" onClick={onCancel}>
            {labels.cancel}
          </button>
          <button type="submit">{labels.confirm}</button>
        </footer>
      </form>
    </Modal>
  );
}
