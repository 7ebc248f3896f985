export function GardensSection() {
  return null;
}
