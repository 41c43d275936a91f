import AppText from '../../../components/AppText';

/** A short line that starts a paragraph, ends with a colon and has text below it. */
const HEADING_PATTERN = /((?:^|\n\n)[^\n]{1,40}:\n)/;

/** The text of a record, unchanged, with its section headings in bold. */
export default function RecordBody({ body, ...textProps }) {
  return (
    <AppText {...textProps}>
      {body.split(HEADING_PATTERN).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <AppText key={index} variant="strong">
            {part}
          </AppText>
        ),
      )}
    </AppText>
  );
}
