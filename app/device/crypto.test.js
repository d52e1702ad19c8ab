import { computeAnswers, expectedAnswers } from '../../protocol/testing/read_vectors.js';
import vectors from '../../protocol/vectors.json';
import { crypto } from './crypto';

test.each(vectors.notes)('the phone’s crypto adapter passes the vector: $name', async (vector) => {
    expect(await computeAnswers(crypto, vector)).toEqual(expectedAnswers(vector));
});
