const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];

/** Returns every text that is one deletion, transposition, substitution or insertion from word. */
export const listSingleEdits = word => {
  const edits = [];
  for (let index = 0; index < word.length; index++) {
    const head = word.slice(0, index);
    const letter = word[index];
    const tail = word.slice(index + 1);
    edits.push(head + tail, head + tail.slice(0, 1) + letter + tail.slice(1));
    LETTERS.forEach(other =>
      edits.push(head + other + tail, head + other + letter + tail),
    );
  }
  return edits;
};
