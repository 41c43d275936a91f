import { AudioLines, GraduationCap, LayoutDashboard, ListChecks, Mic, Settings, Sparkles } from 'lucide-react';
import { useTranslation } from 'react-i18next';

const BAR_WIDTHS = { south: 'w-full', west: 'w-4/5', north: 'w-3/5', east: 'w-2/5' };
const BRAND_FILL = 'bg-[var(--brand)] text-[var(--on-brand)]';

function SampleConversation() {
  const { t } = useTranslation('branding', { keyPrefix: 'preview' });
  return (
    <div className="flex grow flex-col gap-1.5 py-4">
      <div className={`self-end rounded-2xl rounded-br-md px-3 py-2 font-medium ${BRAND_FILL}`}>{t('question')}</div>
      <div className="mt-2 flex items-center gap-1 text-[10px] font-medium text-[var(--brand-text)]">
        <Sparkles size={11} />
        Roadlark
      </div>
      <div className="flex flex-col gap-2 rounded-2xl rounded-tl-md border border-phone-border bg-phone-surface p-3">
        <p className="mb-1">{t('answer')}</p>
        {Object.entries(BAR_WIDTHS).map(([region, widthClassName]) => (
          <div key={region} className="grid grid-cols-[2.5rem_1fr] items-center text-[11px] text-phone-muted">
            {t(`regions.${region}`)}
            <div className={`h-2.5 rounded-full ${widthClassName} ${BRAND_FILL}`} />
          </div>
        ))}
      </div>
    </div>
  );
}

export default function PhonePreview({ name, logoUrl, palette }) {
  const { t } = useTranslation('branding', { keyPrefix: 'preview' });
  const colorVariables = { '--brand': palette.brand, '--brand-text': palette.brandText, '--on-brand': palette.onBrand };
  return (
    <figure className="mx-auto">
      <div
        role="img"
        aria-label={t('label')}
        style={colorVariables}
        className="flex h-[35rem] w-[17.5rem] flex-col overflow-hidden rounded-[2.5rem] border-[6px] border-slate-800 bg-phone-background px-3 text-xs text-phone-text shadow-xl"
      >
        <div className="mx-auto mb-3 mt-2 h-4 w-20 rounded-full bg-slate-800" />
        <div className="flex items-center gap-2">
          {logoUrl ? (
            <img src={logoUrl} alt="" className="size-8 shrink-0 rounded-lg bg-white object-contain p-0.5" />
          ) : (
            <svg viewBox="0 0 96 96" className="size-8 shrink-0 fill-[var(--brand)]">
              <use href="/favicon.svg#mark" />
            </svg>
          )}
          <span className="truncate text-sm font-semibold">{name}</span>
        </div>
        <div className="mt-3 flex rounded-full bg-phone-raised p-0.5 text-center text-[11px] font-medium">
          <span className={`grow rounded-full py-1.5 ${BRAND_FILL}`}>{t('scenarios.question')}</span>
          <span className="grow py-1.5 text-phone-muted">{t('scenarios.report')}</span>
          <span className="grow py-1.5 text-phone-muted">{t('scenarios.offer')}</span>
        </div>
        <SampleConversation />
        <div className="flex items-center justify-between rounded-full border border-phone-border bg-phone-raised p-1 pl-4 text-phone-muted">
          {t('composer')}
          <Mic size={30} className={`rounded-full p-[7px] ${BRAND_FILL}`} />
        </div>
        <div className="mt-6 flex h-14 items-center justify-around rounded-t-2xl bg-phone-raised px-1 text-phone-muted">
          <LayoutDashboard size={17} />
          <ListChecks size={17} />
          <AudioLines size={44} className={`-mt-6 rounded-full p-3 ${BRAND_FILL}`} />
          <GraduationCap size={17} />
          <Settings size={17} />
        </div>
      </div>
      <figcaption className="mt-4 text-center text-[13px] text-slate-600">{t('caption')}</figcaption>
    </figure>
  );
}
