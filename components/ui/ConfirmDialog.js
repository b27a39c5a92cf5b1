import Dialog from './Dialog';
import DialogButton from './DialogButton';
import ErrorText from './ErrorText';
import Typography from './Typography';

export default function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isBusy,
  error,
  onConfirm,
  onClose,
}) {
  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={
        <>
          <DialogButton variant="secondary" label={cancelLabel} onPress={onClose} />
          <DialogButton
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            isBusy={isBusy}
            onPress={onConfirm}
          />
        </>
      }
    >
      <Typography tone="secondary">{message}</Typography>
      {error ? <ErrorText>{error}</ErrorText> : null}
    </Dialog>
  );
}
