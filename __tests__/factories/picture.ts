function segment(marker, data) {
  return Buffer.concat([Buffer.of(0xff, marker, (data.length + 2) >> 8, (data.length + 2) & 255), data]);
}

/** The start of a JPEG file, as far as its size. `metadataSegments` of 60 KB each come before that, as from a camera. */
export function jpegHead(width, height, { orientation = 1, metadataSegments = 0 } = {}) {
  const exif = `4578696600004d4d002a00000008000101120003000000010${orientation.toString().padStart(3, '0')}000000000000`;
  return Buffer.concat([
    Buffer.of(0xff, 0xd8),
    segment(0xe1, Buffer.from(exif, 'hex')),
    ...Array(metadataSegments).fill(segment(0xe2, Buffer.alloc(60_000, 1))),
    segment(0xc0, Buffer.of(8, height >> 8, height & 255, width >> 8, width & 255, 1, 1, 0x11, 0)),
  ]);
}
