export function DecorScreen() {
  return null;
}
