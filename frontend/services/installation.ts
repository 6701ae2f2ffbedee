// A phone's app is installed, updated and given lasting storage by its system.

export function installApp() {}

export function protectStorage() {}
