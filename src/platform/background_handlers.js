export function registerBackgroundHandlers() {}
