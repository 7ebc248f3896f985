export function createSharingServices() {
  return {};
}
