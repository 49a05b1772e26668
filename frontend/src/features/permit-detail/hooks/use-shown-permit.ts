import type { PermitDetails } from '@otn/domain';
import { createContext, use } from 'react';

interface Shown extends PermitDetails {
  showPart: (partId: string) => void;
}

export const ShownPermit = createContext<Shown | undefined>(undefined);

/** The permit whose tabs are open. Their screens are mounted only once it has loaded. */
export const useShownPermit = () => use(ShownPermit)!;
