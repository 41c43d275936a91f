function getInitials(name) {
  const initials = name.split(/\s+/).map((word) => [...word][0]);
  return (initials.length > 1 ? initials[0] + initials.at(-1) : initials[0]).toUpperCase();
}

export default function MemberAvatar({ name }) {
  return (
    <span
      aria-hidden
      className="flex size-8 shrink-0 items-center justify-center rounded-full bg-accent-soft text-xs font-semibold text-accent-strong"
    >
      {getInitials(name)}
    </span>
  );
}
