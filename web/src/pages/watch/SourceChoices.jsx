import { Checkbox } from 'antd';
import SourceIdentity, { formatAddress } from './SourceIdentity.jsx';

const revealList = (list) => {
  list?.scrollIntoView({ behavior: 'smooth' });
};

/** A form control whose `value` lists the URLs chosen among `previews`. */
export default function SourceChoices({ previews, value = [], onChange }) {
  const toggleUrl = (url) => onChange(value.includes(url) ? value.filter((other) => other !== url) : [...value, url]);
  return (
    <ul ref={revealList} className="divide-y divide-slate-200 rounded-lg border border-slate-200">
      {previews.map((preview) => (
        <li key={preview.url} data-testid="source-preview" className="p-3">
          <div className="flex items-center gap-3">
            <Checkbox
              aria-label={formatAddress(preview.url)}
              checked={value.includes(preview.url)}
              onChange={() => toggleUrl(preview.url)}
            />
            <SourceIdentity source={preview} />
          </div>
          {value.includes(preview.url) && preview.samples.length > 0 && (
            <ul className="ml-7 mt-2 rounded-lg bg-slate-50 px-3 py-2 text-[13px] text-slate-700">
              {preview.samples.map(({ text, price }, index) => (
                <li key={index} className="flex justify-between gap-4">
                  <span className="truncate">{text}</span>
                  <span className="shrink-0 font-medium tabular-nums">{price}</span>
                </li>
              ))}
            </ul>
          )}
        </li>
      ))}
    </ul>
  );
}
