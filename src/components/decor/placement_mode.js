export function PlacementMode() {
  return null;
}
