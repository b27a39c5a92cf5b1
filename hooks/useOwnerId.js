import { useSelector } from 'react-redux';

import { GUEST_OWNER_ID } from '../services/database/accountRepository';
import { selectSession } from '../store/sessionSlice';

/** Returns the current account's user id, which outlasts expiry, or `GUEST_OWNER_ID`. */
export function useOwnerId() {
  return useSelector((state) => selectSession(state)?.userId ?? GUEST_OWNER_ID);
}
