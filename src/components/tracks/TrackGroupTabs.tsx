import type { TrackGroup } from '../../models/Track';
import { Tabs } from '../Tabs';

const OPTIONS = [
  { value: 'catalog', label: 'Crate' },
  { value: 'own', label: 'My Tracks' },
] as const;

interface TrackGroupTabsProps {
  value: TrackGroup;
  onChange(group: TrackGroup): void;
}

export function TrackGroupTabs(props: TrackGroupTabsProps) {
  return <Tabs label="Tracks" options={OPTIONS} {...props} />;
}
