export function useFamilyListActions() {
  return [];
}
