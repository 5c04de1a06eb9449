import * as fc from 'fast-check';

/** A mutation deletes up to three characters at `offset`, and inserts text there. */
export function createMutationArbitrary(insertedTextArbitrary) {
  return fc.record({
    offset: fc.nat(),
    deleteCount: fc.nat(3),
    insertedText: insertedTextArbitrary
  });
}

export function applyMutation(text, { offset, deleteCount, insertedText }) {
  const index = offset % (text.length + 1);

  return text.slice(0, index) + insertedText + text.slice(index + deleteCount);
}
