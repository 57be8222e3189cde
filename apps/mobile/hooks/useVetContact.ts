import { router } from 'expo-router';

import { ROUTES } from '@/constants/routes';
import type { Vet } from '@/lib/database/vets';
import { useListVetsQuery } from '@/store/queries/vetQueries';

import type { QueryState } from './queryState';
import { useContactLinks } from './useContactLinks';

interface VetContact {
  query: QueryState;
  /** The first is the one to call. */
  vets: Vet[];
  /** Calls `vet`. Without a vet or without a number, opens the Provider Form to add it. */
  contactVet: (vet?: Vet) => void;
}

export function useVetContact(): VetContact {
  const query = useListVetsQuery();
  const { callPhone } = useContactLinks();

  function contactVet(vet?: Vet): void {
    if (vet?.phone) callPhone(vet.phone);
    else router.navigate(ROUTES.providerForm(vet ? { id: vet.id } : { role: 'vet' }));
  }
  return { query, vets: query.data ?? [], contactVet };
}
