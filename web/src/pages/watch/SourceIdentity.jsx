import { FileText, Rss, Tags } from 'lucide-react';
import { useTranslation } from 'react-i18next';

const ICONS_BY_TYPE = { feed: Rss, prices: Tags, page: FileText };

export const formatAddress = (url) => url.replace(/^https?:\/\/(www\.)?|\/$/g, '');

/** Shows what a source is. `outline` is null until the source has been read. */
export default function SourceIdentity({ source: { url, outline }, children }) {
  const { t } = useTranslation('watch');
  const type = outline?.priceCount > 0 ? 'prices' : (outline?.kind ?? 'page');
  const Icon = ICONS_BY_TYPE[type];
  return (
    <div className="flex min-w-0 grow basis-56 items-center gap-3">
      <div className="rounded-lg bg-slate-100 p-2 text-slate-600">
        <Icon size={18} />
      </div>
      <div className="min-w-0">
        <a
          href={url}
          title={outline?.title}
          target="_blank"
          rel="noreferrer"
          className="block truncate font-medium !text-slate-900 hover:!underline"
        >
          {formatAddress(url)}
        </a>
        {outline && (
          <div className="text-[13px] text-slate-600">
            {t(`outlines.${type}`, { count: outline.priceCount || outline.entryCount })}
          </div>
        )}
        {children}
      </div>
    </div>
  );
}
