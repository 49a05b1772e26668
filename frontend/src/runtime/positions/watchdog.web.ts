/** A page that was closed can leave no notice behind. */
export const startWatchdog = () => {};
export const stopWatchdog = () => {};
export const showAtRisk = () => {};
export const dismissNotice = () => {};
export const mayNotify = async () => true;
export const askToNotify = async () => {};
