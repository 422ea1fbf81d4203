import type { UseQueryResult } from '@tanstack/react-query';
import { hasErrorCode } from '../../api/ApiError';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Banner } from '../Banner';

interface ConnectionBannerProps {
  query: UseQueryResult;
  /** A sentence on what still works or happens next. */
  consequence: string;
}

/** Visible while the phone is offline or `query` cannot refresh the records on screen. */
export function ConnectionBanner({
  query,
  consequence,
}: ConnectionBannerProps) {
  if (!useIsOnline()) {
    return (
      <Banner tone="offline" message={`You are offline. ${consequence}`} />
    );
  }
  // `SessionExpiredBanner` covers an expired token.
  if (!query.isError || hasErrorCode(query.error, 'unauthorized')) return null;
  return (
    <Banner
      tone="offline"
      message={`Can’t reach Splitwax. ${consequence}`}
      action={{ label: 'Try again', onPress: () => query.refetch() }}
    />
  );
}
