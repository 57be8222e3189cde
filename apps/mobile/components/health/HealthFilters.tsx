import { EVENT_TYPE_LABELS, EVENT_TYPES } from '@hoofnote/domain/labels';
import type { ReactElement } from 'react';

import { buildHorseOption } from '@/components/horses/buildHorseOption';
import { FilterBar } from '@/components/ui/FilterBar';
import { FilterChip } from '@/components/ui/FilterChip';
import { IconTile } from '@/components/ui/IconTile';
import { EVENT_ICONS } from '@/constants/icons';
import type { HealthFilter } from '@/hooks/useHealthScreen';
import { useHorses } from '@/hooks/useHorses';

const TYPE_OPTIONS = EVENT_TYPES.map((type) => ({
  value: type,
  label: EVENT_TYPE_LABELS[type],
  leading: <IconTile {...EVENT_ICONS[type]} size={32} />,
}));

export function HealthFilters({
  filter,
  onChange,
}: {
  filter: HealthFilter;
  onChange: (changes: Partial<HealthFilter>) => void;
}): ReactElement {
  const horseOptions = useHorses().activeHorses.map(buildHorseOption);
  return (
    <FilterBar
      searchLabel="Search health"
      search={filter.search}
      onChangeSearch={(search) => onChange({ search })}
    >
      <FilterChip
        title="Horse"
        allLabel="All horses"
        options={horseOptions}
        value={filter.horseId}
        onChange={(horseId) => onChange({ horseId })}
      />
      <FilterChip
        title="Type"
        allLabel="All types"
        options={TYPE_OPTIONS}
        value={filter.type}
        onChange={(type) => onChange({ type })}
      />
    </FilterBar>
  );
}
