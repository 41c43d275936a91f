import pino from 'pino';

const MAX_CAUSE_DEPTH = 3;

function getStackFrames({ stack = '', message }) {
  const messageIndex = stack.indexOf(message);
  const frameText = messageIndex < 0 ? stack : stack.slice(messageIndex + message.length);
  return frameText.match(/(?<=^ {4}at ).*:\d+:\d+\)?$/gm) ?? [];
}

/**
 * Reduces `error` to fields that hold no user data. Messages are left out because Drizzle, pg and
 * `JSON.parse` quote query parameters and input in them.
 */
export function serializeError(error, depth = 0) {
  if (!(error instanceof Error)) return { type: typeof error, code: error?.code };
  const { code, table, constraint, syscall, cause } = error;
  return {
    type: error.constructor.name,
    code,
    table,
    constraint,
    syscall,
    frames: getStackFrames(error),
    cause: cause && depth < MAX_CAUSE_DEPTH ? serializeError(cause, depth + 1) : undefined,
  };
}

export function createLogger({ level, destination }) {
  const hooks = {
    // Without a message of its own, pino would log the message of the error.
    logMethod([fields, message = 'unexpected error'], writeEntry) {
      if (typeof fields === 'string') writeEntry.call(this, fields);
      else writeEntry.call(this, fields instanceof Error ? { error: fields } : fields, message);
    },
  };
  return pino({ level, hooks, serializers: { error: serializeError, err: serializeError } }, destination);
}
