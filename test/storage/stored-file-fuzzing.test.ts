import * as fc from 'fast-check';
import { parseStoredFile } from '@/storage/stored-file';
import versionOneFile from '../fixtures/stored-file-v1.json';
import { buildEntry, buildSettings } from '../support/factories';
import {
  applyMutation,
  createMutationArbitrary
} from '../support/text-mutation';

const defaults = buildSettings();
const validText = JSON.stringify(versionOneFile);

const mutatedTextArbitrary = createMutationArbitrary(
  fc.string({
    unit: fc.constantFrom(...'0123456789-.e",:{}[] '),
    maxLength: 3
  })
).map(mutation => applyMutation(validText, mutation));

const replacedFieldTextArbitrary = fc
  .tuple(fc.constantFrom(...Object.keys(buildEntry())), fc.jsonValue())
  .map(([key, value]) =>
    JSON.stringify({
      version: 1,
      settings: value,
      entries: [{ ...buildEntry(), [key]: value }]
    })
  );

function isValidEntry({ id, exercise, weightKg, reps, e1rmKg, createdAt }) {
  return (
    [id, exercise].every(text => typeof text === 'string' && text.length > 0) &&
    [weightKg, reps, e1rmKg].every(
      number => Number.isFinite(number) && number > 0
    ) &&
    exercise.length <= 40 &&
    weightKg <= 1000 &&
    Number.isInteger(reps) &&
    reps <= 12 &&
    new Date(createdAt).toISOString() === createdAt
  );
}

test('no text throws or yields an invalid entry', () => {
  fc.assert(
    fc.property(
      fc.oneof(mutatedTextArbitrary, replacedFieldTextArbitrary, fc.json()),
      text => {
        const entries = parseStoredFile(text, defaults).state?.entries ?? [];

        return entries.every(isValidEntry);
      }
    ),
    { numRuns: 6000 }
  );
});
