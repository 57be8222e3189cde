import type { Provider } from '@hoofnote/domain/records';

import type { Sql } from './database';

export type Vet = Pick<Provider, 'id' | 'name' | 'phone'>;

/** In the order to try in an emergency: vets with a number first, then by their latest health event. */
export function listVets(sql: Sql): Promise<Vet[]> {
  return sql.query(`
    SELECT id, name, phone FROM providers WHERE role = 'vet'
    ORDER BY
      coalesce(phone, '') = '',
      (SELECT max(date) FROM health_events WHERE providerId = providers.id) DESC,
      createdAt DESC`);
}
