import type { CalendarDate } from './calendar';
import { groupBy } from './collections';
import { getDueTitle } from './labels';
import type { HealthEvent } from './records';
import { formatCount } from './text';

type GroupableItem = Pick<HealthEvent, 'id' | 'horseId' | 'type' | 'vaccineName'> & {
  nextDueDate: CalendarDate;
  horseName: string;
};

/** Due items with one date and one type, which are shown as one row and logged in one visit. */
export interface DueGroup<Item extends GroupableItem> {
  id: string;
  items: [Item, ...Item[]];
}

/** Keeps the order of `items`. */
export function groupDueItems<Item extends GroupableItem>(items: Item[]): DueGroup<Item>[] {
  const groups = groupBy(items, (item) => `${item.nextDueDate}/${item.type}`);
  return [...groups].map(([id, groupItems]) => ({ id, items: groupItems }));
}

export function listHorseNames(items: GroupableItem[]): string[] {
  return [...new Map(items.map((item) => [item.horseId, item.horseName])).values()];
}

/** "Farrier" or "3 vaccines". */
export function getCareTitle(items: GroupableItem[]): string {
  const titles = [...new Set(items.map(getDueTitle))];
  return titles.length > 1 ? formatCount(titles.length, 'vaccine') : titles.join();
}

/** "Farrier · Juniper", "Farrier · 5 horses" or "3 vaccines · Juniper". */
export function getGroupTitle(items: GroupableItem[]): string {
  const horseNames = listHorseNames(items);
  return `${getCareTitle(items)} · ${horseNames.length === 1 ? horseNames[0] : formatCount(horseNames.length, 'horse')}`;
}
