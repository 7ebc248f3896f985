export function GardenSwitcher() {
  return null;
}
