export function useLinkNavigation() {}
