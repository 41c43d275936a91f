import { Progress } from 'antd';

export default function ProgressPanel({ title, percent, children }) {
  return (
    <div className="mx-auto flex w-full max-w-md flex-col items-center gap-3 py-12 text-center">
      <h2 aria-live="polite" className="text-base font-semibold">
        {title}
      </h2>
      <Progress aria-label={title} percent={percent} status="active" />
      {children}
    </div>
  );
}
