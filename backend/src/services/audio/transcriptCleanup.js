/** Whisper describes sounds as subtitles do: "[BLANK_AUDIO]", "* Musik *", or a whole line in parentheses. */
const SOUND_DESCRIPTION_PATTERN = /\[[^[\]]{0,60}\]|\*[^*\d]{0,60}\*|^ ?\([^()]{0,60}\) ?$|♪/gm;

/** Whisper learned these from the silent end of videos and returns them for noise. */
const INVENTED_TEXT_PATTERN =
  /^(you|thanks? (you )?for watching|vielen dank für['’]?s zuschauen|(untertitel(ung)?|subtitles|copyright) .{0,60})[.!]?$/i;

/** Returns the speech in a transcription server's `text`, or an empty string when there is none. */
export function cleanTranscript(text) {
  const speech = text.replace(SOUND_DESCRIPTION_PATTERN, ' ').replace(/\s+/g, ' ').trim();
  return /[\p{L}\d]/u.test(speech) && !INVENTED_TEXT_PATTERN.test(speech) ? speech : '';
}
