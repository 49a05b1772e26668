// A page has no background tasks.
export {};
