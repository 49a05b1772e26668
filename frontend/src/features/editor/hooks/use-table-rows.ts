import type { ConditionTable, Draft } from '@otn/domain';
import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import { findPlaces } from '../api/words.api';
import { rowsOnParts } from '../services/table-rows';

/** A table's rows as conditions, worked out once for the dialog that shows them. */
export const useTableRows = (
  table: ConditionTable,
  draft: Draft,
  partId: string,
  language: string,
) =>
  useQuery({
    queryKey: ['table-rows', useId()],
    queryFn: () => rowsOnParts(table.rows, draft, { partId, language }, findPlaces),
    staleTime: Infinity,
    gcTime: 0,
  });
