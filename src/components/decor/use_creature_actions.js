export function useCreatureActions() {
  return [];
}
