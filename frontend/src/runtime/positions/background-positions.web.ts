/** A page gets positions only while it is open. */
export const startBackgroundPositions = async () => {};
export const stopBackgroundPositions = async () => {};
export const askToShowService = async () => {};
