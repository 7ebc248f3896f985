export function FamilyListBar() {
  return null;
}
