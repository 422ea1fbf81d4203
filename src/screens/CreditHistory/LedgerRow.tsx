import { useStore } from 'zustand';
import type { LedgerEntry } from '../../api/generated/types.gen';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useAccountServices } from '../../contexts/AccountServicesContext';
import { formatDate, formatSigned } from '../../formatting/values';
import { useTrack } from '../../hooks/library/useTracks';

const REASON_STYLES = {
  purchase: { title: 'Purchase', icon: 'cart-outline', iconColor: 'warning' },
  generate: { title: 'Generated track', icon: 'creation', iconColor: 'accent' },
  refund: { title: 'Refund', icon: 'undo-variant', iconColor: 'melody' },
} as const;

/** Names the entry's track while its job is in the job list. */
export function LedgerRow({ entry }: { entry: LedgerEntry }) {
  const { reason, at, delta, jobId } = entry;
  const trackId = useStore(
    useAccountServices().library.jobStore,
    jobs => jobId && jobs.get(jobId)?.trackId,
  );
  const track = useTrack(trackId ?? null);
  const date = formatDate(at);
  return (
    <ListRow
      {...REASON_STYLES[reason]}
      detail={track?.status === 'ready' ? `${date} · ${track.title}` : date}
      accessory={
        <Text variant="number" color={delta > 0 ? 'melody' : 'text'}>
          {formatSigned(delta)}
        </Text>
      }
    />
  );
}
