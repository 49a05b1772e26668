import { createContext, use } from 'react';

/** How much larger than on an upright phone the drive screen draws its figures. */
export const ScaleContext = createContext(1);
export const useScale = () => use(ScaleContext);
