import { useDocumentTitle } from '../../hooks/useDocumentTitle.js';

export default function PublicHeading({ title, description }) {
  useDocumentTitle(title);
  return (
    <div className="mb-7 break-words">
      <h1 className="text-xl font-semibold tracking-tight sm:text-2xl">{title}</h1>
      <p className="mt-1.5 text-slate-600">{description}</p>
    </div>
  );
}
