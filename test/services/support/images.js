// An image is {pixels, width, height} with 3 bytes per pixel.
const CHANNEL_COUNT = 3;

export const createImage = (width, height, getChannelValue) => {
  const pixels = new Uint8Array(width * height * CHANNEL_COUNT);
  let index = 0;
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
        pixels[index++] = getChannelValue(x, y, channel);
      }
    }
  }
  return {pixels, width, height};
};

export const readChannel = (image, x, y, channel) =>
  image.pixels[(y * image.width + x) * CHANNEL_COUNT + channel];

export const mirrorImage = (image) =>
  createImage(image.width, image.height, (x, y, channel) =>
    readChannel(image, image.width - 1 - x, y, channel),
  );

/** Rotates clockwise by a multiple of 90°. */
export const rotateImage = (image, rotationDeg) => {
  if (rotationDeg === 0) {
    return image;
  }
  const rotated = createImage(image.height, image.width, (x, y, channel) =>
    readChannel(image, y, image.height - 1 - x, channel),
  );
  return rotateImage(rotated, rotationDeg - 90);
};

/** Scales the region `crop` to `size`, averaging four samples per pixel. */
export const cropAndScaleImage = (image, crop, size) => {
  const {floor, round} = Math;
  const readSample = (x, y, channel) =>
    readChannel(
      image,
      crop.x + floor((x * crop.width) / size.width),
      crop.y + floor((y * crop.height) / size.height),
      channel,
    );
  return createImage(size.width, size.height, (x, y, channel) => {
    const sum =
      readSample(x + 0.25, y + 0.25, channel) +
      readSample(x + 0.75, y + 0.25, channel) +
      readSample(x + 0.25, y + 0.75, channel) +
      readSample(x + 0.75, y + 0.75, channel);
    return round(sum / 4);
  });
};
