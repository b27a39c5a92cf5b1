import { formatCount } from './formatText';

export const MAX_QUESTION_LENGTH = 1_000;

/**
 * Cleans a typed question and measures it in code points, as the server does.
 *
 * @param {string} text
 * @returns {{question: string, length: number, error: string | null}}
 */
export function validateQuestion(text) {
  // Control characters and lone surrogates arrive by pasting, and the server rejects them.
  const question = text.replace(/(?![\n\t])[\p{Cc}\p{Cs}]/gu, '').trim();
  const { length } = [...question];
  const excessLength = length - MAX_QUESTION_LENGTH;
  const error =
    excessLength > 0 ? `That’s too long. Remove ${formatCount(excessLength, 'character')}.` : null;
  return { question, length, error };
}
