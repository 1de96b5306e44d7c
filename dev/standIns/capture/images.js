export const encodeJpeg = async (canvas, quality) =>
  (await fetch(canvas.toDataURL('image/jpeg', quality / 100))).arrayBuffer();

export const createImages = files => ({
  saveAsJpeg: async (sourcePath, targetPath, { maxSide, quality }) => {
    // createImageBitmap applies the EXIF orientation.
    const image = await createImageBitmap(
      new Blob([await files.readBytes(sourcePath)]),
    );
    const scale = Math.min(1, maxSide / Math.max(image.width, image.height));
    const canvas = Object.assign(document.createElement('canvas'), {
      width: Math.ceil(image.width * scale),
      height: Math.ceil(image.height * scale),
    });
    canvas.getContext('2d').drawImage(image, 0, 0, canvas.width, canvas.height);
    await files.writeBytes(targetPath, await encodeJpeg(canvas, quality));
  },
});
