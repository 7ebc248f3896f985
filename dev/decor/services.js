export function createDecorServices() {
  return {};
}
