// A lock drawn by the page would protect nothing: the browser's storage is open to whoever has the browser.
export const biometrics = {isAvailable: false};
