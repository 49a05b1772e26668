/** Only the website has a page to set up. */
export function setUpPage() {}
