import Markdown, { MarkdownIt } from 'react-native-markdown-display';
import tokens from '../../../theme/tokens.json';

// Only these rules are enabled, so that answer text can neither load an image nor open a link.
const markdownParser = MarkdownIt('zero').enable(['emphasis', 'list', 'escape', 'newline']);

const MARKDOWN_STYLES = {
  body: { color: tokens.colors.textPrimary, fontFamily: tokens.fonts.regular, fontSize: 16, lineHeight: 23, gap: 8 },
  paragraph: { marginTop: 0, marginBottom: 0 },
  strong: { fontFamily: tokens.fonts.semibold, fontWeight: 'normal' },
  bullet_list_icon: { marginLeft: 2, marginRight: 8 },
};

/** Keeps a German ordinal at the start of a line ("3. Quartal") from becoming a numbered list. */
const escapeOrdinals = (text) => text.replace(/^((?:- )?\d+)([.)])/gm, '$1\\$2');

export default function AnswerText({ text }) {
  return (
    <Markdown markdownit={markdownParser} style={MARKDOWN_STYLES}>
      {escapeOrdinals(text)}
    </Markdown>
  );
}
