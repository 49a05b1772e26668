import type { PermitDetails } from '@otn/domain';
import { createContext, use } from 'react';

export const ShownPermit = createContext<PermitDetails | null>(null);

/** The permit whose tabs are open. They are mounted only once it has loaded. */
export const useShownPermit = () => use(ShownPermit)!;
