export default function Wordmark() {
  return (
    <span className="flex items-center gap-2.5 text-lg font-semibold tracking-tight text-slate-900">
      <img src="/favicon.svg" alt="" className="size-8" />
      Roadlark
    </span>
  );
}
