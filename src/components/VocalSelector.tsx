import { STEM_STYLES } from '../theme/stemStyles';
import { SegmentedControl } from './SegmentedControl';

const OPTIONS = [
  { value: 'vocal', label: 'Vocal', icon: STEM_STYLES.vocal.icon },
  {
    value: 'instrumental',
    label: 'Instrumental',
    icon: STEM_STYLES.melody.icon,
  },
] as const;

interface VocalSelectorProps {
  isVocal: boolean;
  onChange(isVocal: boolean): void;
}

export function VocalSelector({ isVocal, onChange }: VocalSelectorProps) {
  return (
    <SegmentedControl
      label="Vocal or instrumental"
      options={OPTIONS}
      value={isVocal ? 'vocal' : 'instrumental'}
      onChange={value => onChange(value === 'vocal')}
    />
  );
}
