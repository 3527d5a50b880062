const TAB = 0x09;
const LINE_FEED = 0x0a;
const CARRIAGE_RETURN = 0x0d;
const SPACE = 0x20;

/** Removes each line break that is followed by a space or a tab, together with that byte. */
export function unfoldLines(bytes: Uint8Array): Uint8Array {
  const unfolded = new Uint8Array(bytes.length);
  let length = 0;
  for (let index = 0; index < bytes.length; index += 1) {
    const byte = bytes[index];
    const previous = bytes[index - 1];
    const isFold =
      (byte === SPACE || byte === TAB) && (previous === LINE_FEED || previous === CARRIAGE_RETURN);
    if (isFold) {
      length -= previous === LINE_FEED && bytes[index - 2] === CARRIAGE_RETURN ? 2 : 1;
    } else {
      unfolded[length] = byte;
      length += 1;
    }
  }
  return unfolded.subarray(0, length);
}
