import {StorageBanner} from '../errors/StorageBanner';

export function renderScreenLayout({children}) {
  return (
    <>
      <StorageBanner />
      {children}
    </>
  );
}
