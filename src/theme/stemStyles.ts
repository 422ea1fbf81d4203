import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons/static';
import type { StemRecord } from '../models/stems';

/** A stem's colour is the theme colour of the same name. */
export const STEM_STYLES: StemRecord<{
  label: string;
  icon: MaterialDesignIconsIconName;
}> = {
  vocal: { label: 'Vocal', icon: 'microphone-variant' },
  drums: { label: 'Drums', icon: 'circle-double' },
  bass: { label: 'Bass', icon: 'sine-wave' },
  melody: { label: 'Melody', icon: 'piano' },
};
