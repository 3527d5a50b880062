import fc from 'fast-check';

/** Generates copies of `bytes` with a few bytes replaced, and sometimes truncated. */
export function generateMutations(bytes) {
  const position = fc.nat(bytes.length - 1);
  const replacement = fc.oneof(fc.nat(255), fc.constantFrom(...Buffer.from('019",:;=\n')));
  return fc
    .tuple(
      fc.array(fc.tuple(position, replacement), { minLength: 1, maxLength: 4 }),
      fc.option(position, { freq: 2, nil: undefined }),
    )
    .map(([edits, length]) => {
      const mutated = Uint8Array.from(bytes);
      for (const [index, value] of edits) mutated[index] = value;
      return mutated.slice(0, length);
    });
}
