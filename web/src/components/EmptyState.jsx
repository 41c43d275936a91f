export default function EmptyState({ icon: Icon, title, description, action }) {
  return (
    <div className="flex flex-col items-center px-6 py-14 text-center">
      <div className="mb-4 rounded-2xl bg-accent-soft p-3.5 text-accent">
        <Icon size={26} />
      </div>
      <h2 className="max-w-full break-words text-base font-semibold text-slate-900">{title}</h2>
      {description && <p className="mt-1 max-w-md text-slate-600">{description}</p>}
      {action && <div className="mt-5">{action}</div>}
    </div>
  );
}
