/** The colors of a printed page, which are the same in the light and dark themes. */
export const PAPER_COLORS = {
  paper: '#FFFFFF',
  text: '#55625B',
};
