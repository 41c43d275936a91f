import { Input } from 'antd';
import { Search } from 'lucide-react';

export default function SearchInput({ label, value, onChange }) {
  return (
    <div className="w-full sm:w-64">
      <Input
        allowClear
        aria-label={label}
        placeholder={label}
        prefix={<Search size={16} className="text-slate-500" />}
        value={value}
        onChange={({ target }) => onChange(target.value)}
      />
    </div>
  );
}
