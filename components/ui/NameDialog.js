import { useState } from 'react';

import { DEVICE_WRITE_FAILURE } from '../../constants/notices';
import { validateName } from '../../utils/validateName';
import Dialog from './Dialog';
import DialogButton from './DialogButton';
import TextField from './TextField';

/**
 * Asks for a name within `limits`. If `onSubmit(name)` rejects, the dialog keeps the text and shows
 * the failure. `renderSuggestions(text)` adds content under the field.
 */
export default function NameDialog({
  title,
  label,
  hint,
  initialName,
  limits,
  confirmLabel,
  renderSuggestions,
  onSubmit,
  onClose,
}) {
  const [text, setText] = useState(initialName);
  const [error, setError] = useState(null);
  const [isSubmitting, setIsSubmitting] = useState(false);

  function changeText(nextText) {
    setText(nextText);
    setError(null);
  }

  async function submitName() {
    const { name, error: nameError } = validateName(text, limits);
    setError(nameError);
    if (nameError || isSubmitting) return;
    setIsSubmitting(true);
    try {
      await onSubmit(name);
      onClose();
    } catch {
      setError(DEVICE_WRITE_FAILURE);
      setIsSubmitting(false);
    }
  }

  return (
    <Dialog
      title={title}
      isBackdropDismissive={text === initialName}
      onClose={onClose}
      actions={
        <>
          <DialogButton variant="secondary" label="Cancel" onPress={onClose} />
          <DialogButton label={confirmLabel} isBusy={isSubmitting} onPress={submitName} />
        </>
      }
    >
      <TextField
        label={label}
        hint={hint}
        error={error}
        value={text}
        autoFocus
        autoCorrect={false}
        selectTextOnFocus
        returnKeyType="done"
        blurOnSubmit={false}
        onChangeText={changeText}
        onSubmitEditing={submitName}
      />
      {renderSuggestions?.(text)}
    </Dialog>
  );
}
