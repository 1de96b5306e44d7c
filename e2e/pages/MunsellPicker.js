/** Opens the munsell field named label and picks notation from the page of its hue. */
export const pickColor = async (phone, label, notation) => {
  await phone.pressButton(label);
  await phone.getByRole('tab', notation.split(' ')[0]).click();
  await phone.getByRole('radio', new RegExp(`^${notation},`)).click();
  await phone.pressButton('Use this color');
};
