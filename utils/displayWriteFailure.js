import { DEVICE_WRITE_FAILURE } from '../constants/notices';
import { displayToast } from './displayToast';

/** The `onError` of a device write that has no field or dialog to show its failure in. */
export function displayWriteFailure() {
  displayToast(DEVICE_WRITE_FAILURE, 'error');
}
