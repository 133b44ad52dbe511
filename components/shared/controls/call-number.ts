import { openDialer } from '../../../lib/external-links';
import { showToast } from '../../../stores/toast-store';

/** Opens the dialer. A device without one, such as a tablet, shows the number instead. */
export function callNumber(phoneNumber: string): void {
  openDialer(phoneNumber).catch(() =>
    showToast(`This device can’t make calls. Ring ${phoneNumber}.`, 'danger'),
  );
}
