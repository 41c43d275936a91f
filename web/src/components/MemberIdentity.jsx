import MemberAvatar from './MemberAvatar.jsx';

export default function MemberIdentity({ member: { name, email } }) {
  return (
    <div className="flex items-center gap-3">
      <MemberAvatar name={name} />
      <div className="min-w-0 max-w-64 sm:max-w-96">
        <div className="truncate font-medium text-slate-900" title={name}>
          {name}
        </div>
        <div className="truncate text-[13px] text-slate-600" title={email}>
          {email}
        </div>
      </div>
    </div>
  );
}
