import Ionicons from '@expo/vector-icons/Ionicons';
import {type ReactNode, useId} from 'react';

import type {IconName} from '../../../app/ui/Icon';

export function Card({
  icon,
  title,
  children,
}: {
  icon: IconName;
  title: string;
  children: ReactNode;
}) {
  return (
    <section className="card" aria-label={title}>
      <h2>
        <Ionicons name={icon} size={17} color="#C2410C" aria-hidden />
        {title}
      </h2>
      {children}
    </section>
  );
}

interface SegmentsProps<Value> {
  label: string;
  value: Value;
  options: readonly (readonly [Value, string])[];
  onChange: (value: Value) => unknown;
}

export function Segments<const Value>({
  label,
  value,
  options,
  onChange,
}: SegmentsProps<Value>) {
  const name = useId();
  return (
    <div className="row" role="radiogroup" aria-label={label}>
      {label}
      <span className="segments">
        {options.map(([optionValue, optionLabel]) => (
          <label key={optionLabel}>
            <input
              type="radio"
              name={name}
              checked={optionValue === value}
              onChange={() => onChange(optionValue)}
            />
            {optionLabel}
          </label>
        ))}
      </span>
    </div>
  );
}

interface AngleSliderProps {
  label: string;
  valueDeg: number;
  min: number;
  max: number;
  onChange: (valueDeg: number) => unknown;
}

export function AngleSlider({
  label,
  valueDeg,
  onChange,
  ...range
}: AngleSliderProps) {
  return (
    <label className="row slider">
      {label}
      <input
        type="range"
        {...range}
        value={valueDeg}
        onChange={event => onChange(event.target.valueAsNumber)}
      />
      <output>{valueDeg}°</output>
    </label>
  );
}

export function Button({
  label,
  onClick,
}: {
  label: string;
  onClick: () => unknown;
}) {
  return (
    <button type="button" onClick={onClick}>
      {label}
    </button>
  );
}

export function CopyRow({label, value}: {label: string; value: string}) {
  return (
    <div className="row">
      {label}
      <button
        type="button"
        className="copy"
        title="Copy"
        onClick={() => void navigator.clipboard.writeText(value)}>
        {value}
        <Ionicons name="copy-outline" size={14} color="#666666" aria-hidden />
      </button>
    </div>
  );
}
