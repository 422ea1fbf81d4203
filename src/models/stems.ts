export const STEM_NAMES = ['vocal', 'drums', 'bass', 'melody'] as const;

export type StemName = (typeof STEM_NAMES)[number];

export type StemRecord<Value> = Record<StemName, Value>;

export function mapStems<Value>(
  getValue: (stem: StemName) => Value,
): StemRecord<Value> {
  return {
    vocal: getValue('vocal'),
    drums: getValue('drums'),
    bass: getValue('bass'),
    melody: getValue('melody'),
  };
}
