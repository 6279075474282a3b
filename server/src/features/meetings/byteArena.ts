/** Buffers of one size reuse each other's memory. One that grows fragments the allocator. */
const PAGE_BYTES = 8 * 1024;

export interface ByteRange {
  page: Buffer;
  byteOffset: number;
  byteLength: number;
}

/** Append-only storage outside the JavaScript heap. A page is freed with its last `ByteRange`. */
export interface ByteArena {
  appendBytes(bytes: Buffer): ByteRange;
  getAllocatedBytes(): number;
}

export function createByteArena(): ByteArena {
  let page = Buffer.alloc(0);
  let byteOffset = 0;
  let allocatedBytes = 0;

  return {
    appendBytes(bytes) {
      if (byteOffset + bytes.length > page.length) {
        page = Buffer.alloc(Math.max(PAGE_BYTES, bytes.length));
        byteOffset = 0;
        allocatedBytes += page.length;
      }
      const range = { page, byteOffset, byteLength: bytes.length };
      byteOffset += bytes.copy(page, byteOffset);
      return range;
    },
    getAllocatedBytes: () => allocatedBytes,
  };
}
