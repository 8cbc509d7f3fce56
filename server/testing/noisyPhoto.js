import sharp from 'sharp';

/** A square JPEG that does not compress. */
export const noisyPhoto = side =>
  sharp({
    create: {
      width: side,
      height: side,
      channels: 3,
      background: 'grey',
      noise: { type: 'gaussian' },
    },
  })
    .jpeg()
    .toBuffer();
