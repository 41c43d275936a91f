import { Select } from 'antd';
import { useId } from 'react';

export default function LabelledSelect({ label, note, ...selectProps }) {
  const id = useId();
  return (
    <div className="min-w-0">
      <div className="mb-1.5 flex items-baseline justify-between gap-2">
        <label htmlFor={id} className="font-medium">
          {label}
        </label>
        {note && <span className="text-xs text-slate-500">{note}</span>}
      </div>
      <Select id={id} className="w-full" virtual={false} popupMatchSelectWidth={false} {...selectProps} />
    </div>
  );
}
