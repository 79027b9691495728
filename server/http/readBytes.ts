/** Reads `chunks` to the end, or stops and returns null as soon as they exceed `maxBytes`. */
export async function readBytes(
  chunks: AsyncIterable<Uint8Array>,
  maxBytes: number,
): Promise<Buffer | null> {
  const parts: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of chunks) {
    byteCount += chunk.length;
    if (byteCount > maxBytes) return null;
    parts.push(chunk);
  }
  return Buffer.concat(parts);
}
