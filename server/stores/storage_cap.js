/** What a note takes beside its ciphertext. A burned note still counts, or burning would evade the cap. */
export const NOTE_OVERHEAD_BYTES = 512;

export const footprint = (note) => NOTE_OVERHEAD_BYTES + note.size;
