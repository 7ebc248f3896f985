export function SharedGardensScreen() {
  return null;
}
