/** With `isFlush` the content reaches the edges of the card, as a table should. */
export default function Card({ title, description, actions, isFlush = false, className = '', children }) {
  const hasHeader = Boolean(title || actions);
  return (
    <section className={`min-w-0 overflow-hidden rounded-xl border border-slate-200 bg-white ${className}`}>
      {hasHeader && (
        <div
          className={`flex flex-wrap items-center justify-between gap-3 px-5 ${isFlush ? 'border-b border-slate-200 py-4' : 'pt-5'}`}
        >
          {title && (
            <div className="min-w-0">
              <h2 className="break-words text-base font-semibold">{title}</h2>
              {description && <p className="mt-0.5 text-slate-600">{description}</p>}
            </div>
          )}
          {actions}
        </div>
      )}
      <div className={isFlush ? '' : 'p-5'}>{children}</div>
    </section>
  );
}
