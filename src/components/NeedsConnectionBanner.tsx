import { ERROR_MESSAGES } from '../formatting/errorMessages';
import { useIsOnline } from '../hooks/useIsOnline';
import { Banner } from './Banner';

/** Visible while offline, beside an action that needs the server. */
export function NeedsConnectionBanner() {
  if (useIsOnline()) return null;
  return <Banner tone="offline" message={ERROR_MESSAGES.server_unreachable} />;
}
