import { MAX_LENGTH } from '@hoofnote/domain/limits';
import type { ReactElement } from 'react';

import { TabScreen } from '@/components/app/TabScreen';
import { buildHorseItems } from '@/components/horses/buildHorseItems';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { TextField } from '@/components/ui/fields/TextField';
import { TabHeader } from '@/components/ui/TabHeader';
import { useHorsesScreen } from '@/hooks/useHorsesScreen';

export default function HorsesScreen(): ReactElement {
  const screen = useHorsesScreen();
  const { query, subtitle, isSearchable, search, setSearch, addHorse } = screen;
  return (
    <TabScreen
      query={query}
      items={buildHorseItems(screen)}
      empty={
        <EmptyState
          icon="magnify"
          title="No horse matches"
          message="Try part of a name, a breed, a color or a microchip number."
          action={{ label: 'Clear search', variant: 'tonal', onPress: () => setSearch('') }}
        />
      }
    >
      <TabHeader
        title="Horses"
        subtitle={subtitle}
        actions={<Button variant="accent" shape="circle" icon="plus" label="Add horse" onPress={addHorse} />}
      />
      {isSearchable && (
        <TextField
          label="Search horses"
          isLabelHidden
          placeholder="Search horses"
          icon="magnify"
          isOnBackground
          value={search}
          onChange={setSearch}
          maxLength={MAX_LENGTH.label}
          autoCorrect={false}
          enterKeyHint="search"
          clearButtonMode="while-editing"
        />
      )}
    </TabScreen>
  );
}
