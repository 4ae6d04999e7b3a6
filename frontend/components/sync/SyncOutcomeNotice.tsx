import type { SyncOutcome } from '../../types/sync';
import { formatQuantity } from '../../utils/formatting';
import { Notice } from '../ui';
import { SYNC_FAILURE_NOTICES } from './syncNotices';

/** What a press of "Sync now" achieved. */
export function SyncOutcomeNotice({ outcome }: { outcome: SyncOutcome }) {
  const { failure, uploadedCount, unsyncedCount } = outcome;
  if (failure) return <Notice {...SYNC_FAILURE_NOTICES[failure]} />;
  if (unsyncedCount > 0) {
    return (
      <Notice
        tone="warning"
        icon="warning-outline"
        title={`${formatQuantity(unsyncedCount, 'scan')} did not upload`}
        message="They stay on this device. Try again, or tell your organizer."
      />
    );
  }
  return (
    <Notice
      tone="success"
      icon="cloud-done-outline"
      title="Everything is synced"
      message={
        uploadedCount > 0
          ? `${formatQuantity(uploadedCount, 'scan')} uploaded. The ticket list is up to date.`
          : 'The ticket list is up to date.'
      }
    />
  );
}
