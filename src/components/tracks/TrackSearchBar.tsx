import { useState } from 'react';
import styled from 'styled-components/native';
import type { TrackFilter } from '../../hooks/library/useTrackFilter';
import { Fill, Row } from '../../theme/layout';
import { IconButton } from '../IconButton';
import { TextField } from '../TextField';
import { SortDialog } from './SortDialog';

const MAX_QUERY_LENGTH = 100;

/** As high as the search field. */
const SortButton = styled(IconButton)`
  width: 48px;
  height: auto;
  align-self: stretch;
`;

export function TrackSearchBar({ filter }: { filter: TrackFilter }) {
  const { query, setQuery, sortOrder } = filter;
  const [isSortOpen, setIsSortOpen] = useState(false);
  return (
    <Row>
      <Fill>
        <TextField
          label="Search"
          isLabelHidden
          icon="magnify"
          placeholder="Title, artist, BPM or key"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          disableFullscreenUI
          maxLength={MAX_QUERY_LENGTH}
          value={query}
          onChangeText={setQuery}
          accessory={
            query !== '' && (
              <IconButton
                icon="close"
                label="Clear search"
                color="textSecondary"
                onPress={() => setQuery('')}
              />
            )
          }
        />
      </Fill>
      <SortButton
        icon="sort"
        label="Sort"
        variant={sortOrder === 'default' ? 'neutral' : 'accent'}
        onPress={() => setIsSortOpen(true)}
      />
      {isSortOpen && (
        <SortDialog filter={filter} onClose={() => setIsSortOpen(false)} />
      )}
    </Row>
  );
}
