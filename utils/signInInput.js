export const CODE_LENGTH = 6;

const MAX_EMAIL_LENGTH = 254;
// Only catches typing mistakes. The server decides which addresses are valid.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

/** @returns {{email: string, error: string | null}} */
export function validateEmail(text) {
  const email = text.trim();
  const isValid = email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email);
  return { email, error: isValid ? null : 'Type your email address, like name@example.com.' };
}

/** Keeps the first `CODE_LENGTH` digits of typed or pasted text: "123 456" gives "123456". */
export function parseCode(text) {
  return text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
