import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions } from 'react-native';
import AppText from '../AppText';

const LINE_HEIGHT = 23;
const LINE_COUNT = 3;
const TEXT_BLOCK_LENGTH = 1000;

/** Drops whole blocks from the start of a long dictation, so that the visible lines rarely wrap anew. */
const getVisibleText = (text) =>
  text.slice(Math.max(0, Math.floor(text.length / TEXT_BLOCK_LENGTH) - 1) * TEXT_BLOCK_LENGTH);

function getHintKey({ status, mode, scenario, hasVoice }) {
  if (status !== 'listening') return null;
  if (mode === 'holdToTalk') return 'hints.hold';
  return hasVoice || mode === 'listenOnly' ? `hints.${scenario}` : 'hints.noVoice';
}

/** Shows the newest lines of the user's words, else the sentence being spoken, else what to say. */
export default function LiveTranscript({ state, isCentered = false }) {
  const { t } = useTranslation('voice');
  const { fontScale } = useWindowDimensions();
  const scrollRef = useRef(null);
  const { transcript, caption } = state;
  const hintKey = getHintKey(state);
  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      showsVerticalScrollIndicator={false}
      style={{ height: LINE_HEIGHT * LINE_COUNT * fontScale }}
      className="w-full grow-0"
      contentContainerClassName={isCentered ? 'grow justify-center' : ''}
      onContentSizeChange={(_width, height) =>
        scrollRef.current?.scrollTo({ y: transcript ? height : 0, animated: false })
      }
    >
      {transcript ? (
        <AppText testID="voice-transcript" className="text-center">
          {getVisibleText(transcript)}
        </AppText>
      ) : (
        <AppText testID="voice-caption" tone="textSecondary" className="text-center">
          {caption || (hintKey && t(hintKey))}
        </AppText>
      )}
    </ScrollView>
  );
}
