/** Only a browser has a page title. */
export function setPageTitle(_screen: string | undefined): void {}
