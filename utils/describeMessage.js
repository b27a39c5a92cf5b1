import { DEVICE_WRITE_FAILURE } from '../constants/notices';
import { formatDuration } from './formatText';

const GENERAL_FAILURE = 'The assistant couldn’t answer just now. Try again in a moment.';
const FAILURES_BY_CODE = {
  timeout: 'The assistant took too long to answer. Try again.',
  network_error: 'We couldn’t reach the assistant. Check your connection, then try again.',
  assistant_refused: 'The assistant wouldn’t answer that. Try asking it another way.',
  assistant_unavailable: 'The assistant isn’t available right now. Try again later.',
  interrupted: 'Kitted closed before the answer arrived. Try again.',
  storage_error: DEVICE_WRITE_FAILURE,
};

function describeRetryDelay({ createdAt, retryAfterSeconds }, nowMs) {
  if (retryAfterSeconds === null) return 'Try again later.';
  const elapsedSeconds = Math.max(0, nowMs - Date.parse(createdAt)) / 1000;
  if (elapsedSeconds >= retryAfterSeconds) return 'You can try again now.';
  return `Try again in about ${formatDuration(retryAfterSeconds - elapsedSeconds)}.`;
}

/**
 * Says why a question failed and what to do next.
 *
 * @param {import('../services/database/messageRepository').ChatMessage} message
 */
export function describeFailure(message, nowMs = Date.now()) {
  if (message.failureCode === 'rate_limited') {
    return `The assistant has had too many questions. ${describeRetryDelay(message, nowMs)}`;
  }
  return FAILURES_BY_CODE[message.failureCode] ?? GENERAL_FAILURE;
}

/** Returns what a screen reader says when `message` becomes the newest or changes status. */
export function describeMessageUpdate(message) {
  if (message.status === 'sending') return 'Question sent. Waiting for the answer.';
  if (message.status === 'failed') return `Not sent. ${describeFailure(message)}`;
  // A screen reader would pronounce Markdown's emphasis and heading marks.
  return `Assistant replied: ${message.text.replace(/[*_`#]/g, '')}`;
}
