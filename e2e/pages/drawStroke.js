/** Draws on the pad with this label. Each point is [x, y], as fractions of the pad's size. */
export const drawStroke = async (phone, label, [firstPoint, ...points]) => {
  const pad = phone.getByRole('img', label);
  await pad.hover();
  const box = await pad.boundingBox();
  const { mouse } = phone.page;
  const movePointer = ([x, y]) =>
    mouse.move(box.x + x * box.width, box.y + y * box.height, { steps: 2 });
  await movePointer(firstPoint);
  await mouse.down();
  for (const point of points) {
    await movePointer(point);
  }
  await mouse.up();
};
