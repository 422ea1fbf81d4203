import { View } from 'react-native';
import styled from 'styled-components/native';
import { usePlatform } from '../../contexts/AppServicesContext';
import type { TrackFilter } from '../../hooks/library/useTrackFilter';
import type { SortOrder } from '../../services/library/sortTracks';
import { TOUCH_TARGET_SIZE } from '../../theme/layout';
import { Dialog } from '../Dialog';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const Option = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  min-height: ${TOUCH_TARGET_SIZE}px;
`;

interface SortDialogProps {
  filter: TrackFilter;
  onClose(): void;
}

export function SortDialog({ filter, onClose }: SortDialogProps) {
  const { device } = usePlatform();
  const options: [SortOrder, string][] = [
    ['default', filter.group === 'catalog' ? 'Pairs' : 'Newest'],
    ['title', 'Title'],
    ['artist', 'Artist'],
    ['bpm', 'BPM'],
    ['key', 'Key'],
  ];
  return (
    <Dialog title="Sort by" onClose={onClose}>
      <View role="radiogroup" aria-label="Sort by">
        {options.map(([sortOrder, label]) => {
          const isChecked = sortOrder === filter.sortOrder;
          return (
            <Option
              key={sortOrder}
              role="radio"
              aria-checked={isChecked}
              onPress={() => {
                device.playHaptic('selection');
                filter.setSortOrder(sortOrder);
                onClose();
              }}
            >
              <Icon
                name={isChecked ? 'radiobox-marked' : 'radiobox-blank'}
                color={isChecked ? 'accent' : 'textSecondary'}
              />
              <Text variant="heading">{label}</Text>
            </Option>
          );
        })}
      </View>
    </Dialog>
  );
}
