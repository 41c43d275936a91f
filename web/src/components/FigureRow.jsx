/** Key figures for a flush `Card`, each `{ label, value, caption? }`. They wrap when the card is narrow. */
export default function FigureRow({ figures }) {
  return (
    <dl className="flex flex-wrap gap-px bg-slate-200">
      {figures.map(({ label, value, caption }) => (
        <div key={label} className="min-w-fit grow basis-40 bg-white p-5 max-sm:pr-2">
          <dt className="text-slate-600">{label}</dt>
          <dd className="mt-1 text-xl font-semibold tracking-tight sm:text-2xl">{value}</dd>
          {caption && <dd className="mt-1 text-[13px] text-slate-500 [contain:inline-size]">{caption}</dd>}
        </div>
      ))}
    </dl>
  );
}
