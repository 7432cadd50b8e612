// Through the engine's own base64, which is three times as fast as a library's without a JIT.

const MOST_ARGUMENTS = 8192;

export const toByteArray = (base64: string): Uint8Array<ArrayBuffer> => {
  const characters = atob(base64);
  const bytes = new Uint8Array(characters.length);
  for (let index = 0; index < characters.length; index++) {
    bytes[index] = characters.charCodeAt(index);
  }
  return bytes;
};

export const fromByteArray = (bytes: Uint8Array): string => {
  let characters = '';
  for (let start = 0; start < bytes.length; start += MOST_ARGUMENTS) {
    characters += Reflect.apply(
      String.fromCharCode,
      null,
      bytes.subarray(start, start + MOST_ARGUMENTS),
    );
  }
  return btoa(characters);
};
