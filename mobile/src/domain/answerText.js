import { formatValue, stripMarkdown } from '@roadlark/assistant';

function formatAttachment({ type, label, value, format, columns, rows }, formatOptions) {
  if (type === 'value') return `${label}: ${formatValue(value, format, formatOptions)}`;
  if (type !== 'table') return null;
  const formatRow = (row) =>
    `• ${row.map((cell, index) => formatValue(cell, columns[index].format, formatOptions)).join(' | ')}`;
  return [columns.map((column) => column.label).join(' | '), ...rows.map(formatRow)].join('\n');
}

/** Returns an answer with its values and tables as plain text for the clipboard. */
export function formatAnswerAsText({ text, attachments }, formatOptions) {
  return [stripMarkdown(text), ...attachments.map((attachment) => formatAttachment(attachment, formatOptions))]
    .filter(Boolean)
    .join('\n\n');
}
