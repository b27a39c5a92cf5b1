export const BUILD_NAME_LIMITS = { minLength: 1, maxLength: 40 };

/**
 * Cleans a typed name and checks its length in code points, as the server does.
 *
 * @returns {{name: string, error: string | null}}
 */
export function validateName(text, { minLength, maxLength }) {
  // Control characters and lone surrogates arrive by pasting, and the server rejects them.
  const name = text.replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ').trim();
  const { length } = [...name];
  if (length === 0) return { name, error: 'Type a name.' };
  if (length < minLength) return { name, error: `Use at least ${minLength} characters.` };
  if (length > maxLength) {
    return { name, error: `Use up to ${maxLength} characters. This has ${length}.` };
  }
  return { name, error: null };
}
