import { createAction } from '@reduxjs/toolkit';

/** Stored slices were read. With `replacesAll`, the slices that are not among them start empty. */
export const restored = createAction<{ slices: object; replacesAll: boolean }>('store/restored');
