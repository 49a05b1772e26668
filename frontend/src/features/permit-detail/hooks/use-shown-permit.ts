import type { PermitDetails } from '@otn/domain';
import { createContext, use } from 'react';

export const ShownPermit = createContext<PermitDetails | undefined>(undefined);

/** The permit whose tabs are open. Their screens are mounted only once it has loaded. */
export const useShownPermit = () => use(ShownPermit)!;
