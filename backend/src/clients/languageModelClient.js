import pLimit from 'p-limit';
import { createModelServerSdk, describeRequestFailure } from './modelServer.js';

// German business text needs more tokens than the usual estimate of four characters each.
const CHARACTERS_PER_TOKEN = 3;
const MAX_REPLY_CHARACTERS_PER_TOKEN = 20;
const QUEUED_REQUESTS_PER_SLOT = 4;
const REASONING_START = '<think>';
const REASONING_END = '</think>';

class ModelReplyError extends Error {}

/** Returns `content` without reasoning blocks, and without a trailing fragment that may open one. */
function removeReasoning(content) {
  const [head, ...blocks] = content.split(REASONING_START);
  const text = head + blocks.map((block) => block.split(REASONING_END)[1] ?? '').join('');
  const tagIndex = text.lastIndexOf('<');
  const hasOpenTag = tagIndex >= 0 && REASONING_START.startsWith(text.slice(tagIndex));
  return (hasOpenTag ? text.slice(0, tagIndex) : text).trimStart();
}

function rejectOnAbort(signal) {
  return new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(signal.reason)));
}

/**
 * Returns the client for an OpenAI-compatible chat server. Both methods resolve with null on any failure, so that
 * the caller takes its built-in path. `timeoutMs` covers queueing and the whole reply; a call can pass its own.
 */
export function createLanguageModelClient({
  baseUrl,
  model,
  apiKey,
  timeoutMs: defaultTimeoutMs = 12_000,
  concurrency = 4,
  contextTokenCount = 4096,
  logger,
}) {
  const sdk = createModelServerSdk({ baseUrl, apiKey });
  const limitConcurrency = pLimit(concurrency);

  function buildRequest(prompt, input, parameters) {
    const messages = prompt.buildMessages(input);
    const characterCount = messages.reduce((sum, { content }) => sum + content.length, 0);
    // Ollama truncates an oversized prompt without an error, so the bound is checked here.
    if (characterCount / CHARACTERS_PER_TOKEN + prompt.maxTokens > contextTokenCount) {
      throw new ModelReplyError(`prompt of ${characterCount} characters exceeds ${contextTokenCount} tokens`);
    }
    return { model, messages, max_tokens: prompt.maxTokens, reasoning_effort: 'none', ...parameters };
  }

  function assertFinished(finishReason) {
    if (finishReason !== 'stop') throw new ModelReplyError(`finish_reason must be stop; received ${finishReason}`);
  }

  async function requestJson(prompt, input, signal) {
    const request = buildRequest(prompt, input, {
      temperature: 0,
      response_format: {
        type: 'json_schema',
        json_schema: { name: prompt.name, strict: true, schema: prompt.jsonSchema },
      },
    });
    const { choices } = await sdk.chat.completions.create(request, { signal });
    assertFinished(choices?.[0]?.finish_reason);
    return prompt.replySchema.parse(JSON.parse(removeReasoning(choices[0].message.content)));
  }

  async function requestText(prompt, input, signal, onText) {
    const request = buildRequest(prompt, input, { temperature: 0.7, stream: true });
    let content = '';
    let text = '';
    let finishReason;
    for await (const { choices } of await sdk.chat.completions.create(request, { signal })) {
      signal.throwIfAborted();
      content += choices?.[0]?.delta?.content ?? '';
      finishReason = choices?.[0]?.finish_reason ?? finishReason;
      if (content.length > prompt.maxTokens * MAX_REPLY_CHARACTERS_PER_TOKEN) {
        throw new ModelReplyError(`reply exceeds max_tokens of ${prompt.maxTokens}`);
      }
      const addedText = removeReasoning(content).slice(text.length);
      text += addedText;
      if (addedText) onText?.(addedText);
    }
    assertFinished(finishReason);
    if (!text) throw new ModelReplyError('reply is empty');
    return text.trimEnd();
  }

  async function runRequest(prompt, { signal: callerSignal, timeoutMs = defaultTimeoutMs }, sendRequest) {
    if (callerSignal?.aborted) return null;
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    const timer = setTimeout(() => controller.abort(new ModelReplyError(`timeout of ${timeoutMs} ms`)), timeoutMs);
    callerSignal?.addEventListener('abort', abortRequest);
    try {
      if (
        limitConcurrency.activeCount + limitConcurrency.pendingCount >=
        concurrency * (1 + QUEUED_REQUESTS_PER_SLOT)
      ) {
        throw new ModelReplyError('request queue is full');
      }
      const { signal } = controller;
      return await Promise.race([rejectOnAbort(signal), limitConcurrency(() => sendRequest(signal))]);
    } catch (error) {
      if (!callerSignal?.aborted) {
        const cause = error instanceof ModelReplyError ? error.message : describeRequestFailure(error);
        logger?.warn({ prompt: prompt.name, cause }, 'language model request failed');
      }
      return null;
    } finally {
      clearTimeout(timer);
      callerSignal?.removeEventListener('abort', abortRequest);
    }
  }

  return {
    generateJson: (prompt, input, options = {}) =>
      runRequest(prompt, options, (signal) => requestJson(prompt, input, signal)),
    streamText: (prompt, input, options = {}) =>
      runRequest(prompt, options, (signal) => requestText(prompt, input, signal, options.onText)),
  };
}
