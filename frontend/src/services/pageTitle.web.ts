export function setPageTitle(screen: string | undefined): void {
  document.title = screen ? `${screen} · Date Record` : "Date Record";
}
