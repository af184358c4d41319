/** Returns an upper bound of the UTF-8 size: a code unit outside ASCII takes at most 3 bytes. */
export function countMaxUtf8Bytes(text: string): number {
  const nonAsciiCount = text.match(/[\u0080-\uffff]/g)?.length ?? 0;
  return text.length + 2 * nonAsciiCount;
}
