import { useCallback, useEffect, useState } from 'react';

import { type Database, type List, type Range, rereadInPlace } from '@expiry/database';

import { useQuery } from '../../store/use-query';

export type ListReader = (database: Database, range: Range) => Promise<List>;

export type KeyedList = List & { listKey: string };

const HOLD_MS = 900;
const PAGE = 25;
const FIRST_RANGE: Range = { start: 0, end: 2 * PAGE };

/**
 * Holds only the rows around those in view, so that a refresh costs the same anywhere in a list of
 * any length. A new `listKey` starts again from the top.
 */
export function usePagedList(read: ListReader, listKey: string) {
  const [position, setPosition] = useState({ listKey, range: FIRST_RANGE });
  const range = position.listKey === listKey ? position.range : FIRST_RANGE;

  // A use can move its row or take it off the list, and the next quick tap would hit another item.
  const [held, setHeld] = useState<{ list: KeyedList } | null>(null);
  const holdStill = useCallback((list: KeyedList) => setHeld({ list }), []);
  useEffect(() => {
    const timer = held && setTimeout(() => setHeld(null), HOLD_MS);
    return () => clearTimeout(timer ?? undefined);
  }, [held]);
  const still = held?.list.listKey === listKey && held.list.range === range ? held.list : null;

  const list = useQuery(
    useCallback(
      async (database): Promise<KeyedList> => ({
        ...(await (still ? rereadInPlace(database, still) : read(database, range))),
        listKey,
      }),
      [read, range, listKey, still],
    ),
  );

  const onRowsInView = useCallback((shownKey: string, first: number, last: number) => {
    const start = Math.max(Math.floor(first / PAGE) - 1, 0) * PAGE;
    const end = (Math.floor(last / PAGE) + 2) * PAGE;
    setPosition(now => {
      const moved = start !== now.range.start || end !== now.range.end;
      return moved && shownKey === now.listKey ? { ...now, range: { start, end } } : now;
    });
  }, []);

  // Coming back to an earlier list must not return to where it was left.
  if (position.listKey !== listKey) setPosition({ listKey, range: FIRST_RANGE });

  return { list, onRowsInView, holdStill };
}

export type PagedList = ReturnType<typeof usePagedList>;
