// More arguments than these can overflow the stack.
const BYTES_A_CALL = 8192;

export function toBase64(bytes) {
  let binary = '';
  for (let start = 0; start < bytes.length; start += BYTES_A_CALL) {
    binary += String.fromCharCode.apply(null, bytes.subarray(start, start + BYTES_A_CALL));
  }
  return btoa(binary);
}

export function fromBase64(text) {
  const binary = atob(text);
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < binary.length; index++) bytes[index] = binary.charCodeAt(index);
  return bytes;
}
