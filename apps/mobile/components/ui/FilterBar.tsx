import { type ReactElement, type ReactNode, useState } from 'react';

import { MAX_LENGTH } from '@hoofnote/domain/limits';

import { Button } from './Button';
import { ChipScroller } from './ChipScroller';
import { TextField } from './fields/TextField';

interface FilterBarProps {
  /** Such as "Search rides". */
  searchLabel: string;
  search: string;
  onChangeSearch: (search: string) => void;
  /** The filter chips. */
  children: ReactNode;
}

/** A line of filter chips, led by a button that opens a search field. */
export function FilterBar({ searchLabel, search, onChangeSearch, children }: FilterBarProps): ReactElement {
  const [isSearching, setIsSearching] = useState(false);

  function closeSearch(): void {
    onChangeSearch('');
    setIsSearching(false);
  }

  return (
    <>
      {isSearching && (
        <TextField
          label={searchLabel}
          isLabelHidden
          placeholder={searchLabel}
          value={search}
          onChange={onChangeSearch}
          maxLength={MAX_LENGTH.label}
          autoFocus
          autoCorrect={false}
          enterKeyHint="search"
          icon="magnify"
          isOnBackground
          trailing={
            <Button variant="text" shape="circle" icon="close" label="Close search" onPress={closeSearch} />
          }
        />
      )}
      <ChipScroller>
        {!isSearching && (
          <Button
            variant="surface"
            shape="circle"
            icon="magnify"
            label={searchLabel}
            onPress={() => setIsSearching(true)}
          />
        )}
        {children}
      </ChipScroller>
    </>
  );
}
