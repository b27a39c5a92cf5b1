import { DEVICE_WRITE_FAILURE } from '../constants/notices';
import { formatDuration } from './formatText';

const SERVER_FAILURE = 'Something went wrong at our end. Try again in a few minutes.';

const ERROR_MESSAGES = {
  network_error: 'We couldn’t reach Kitted. Check your internet connection, then try again.',
  timeout: 'Kitted took too long to answer. Check your internet connection, then try again.',
  storage_error: DEVICE_WRITE_FAILURE,
  invalid_code: 'That code is wrong or has expired. Type it again, or send a new one.',
  unusable_code: 'That code has expired, or there were too many wrong tries. Send a new code.',
  invalid_request: 'We couldn’t accept that. Check it for typing mistakes, then try again.',
  mail_unavailable: 'We couldn’t send the email. Check the address, then try again shortly.',
};

/**
 * Explains a failed sign-in, sync or account request, with what to do next.
 *
 * @param {string} code The result of `getErrorCode`.
 * @param {number | null} [retryAfterSeconds]
 */
export function describeError(code, retryAfterSeconds) {
  if (code !== 'rate_limited') return ERROR_MESSAGES[code] ?? SERVER_FAILURE;
  const retryTime = retryAfterSeconds ? `in ${formatDuration(retryAfterSeconds)}` : 'later';
  return `That’s too many requests for now. Try again ${retryTime}.`;
}
