import Toast from 'react-native-toast-message';

/**
 * Shows a brief confirmation or failure.
 * @param {string} message
 * @param {'success' | 'error'} [type]
 */
export function displayToast(message, type = 'success') {
  Toast.show({ type, text1: message, visibilityTime: type === 'error' ? 6000 : 3000 });
}
