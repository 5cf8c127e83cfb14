import { clinicalData } from '../guideline';

/** The text whose SHA-256 checksum a clinician's sign-off is bound to. */
export function serializeClinicalData() {
  return JSON.stringify(clinicalData);
}

/**
 * Resolves to the sentence that About shows for `clinicianReview` of the provenance record.
 * A sign-off counts only while the bundled data has the checksum that was signed.
 */
export async function describeReview(clinicianReview, hashText) {
  if (clinicianReview === null) return 'Tables and rules not yet checked by a clinician';
  const { reviewer, date, dataChecksum } = clinicianReview;
  return dataChecksum === (await hashText(serializeClinicalData()))
    ? `Tables and rules checked by ${reviewer} on ${date}`
    : 'Tables and rules changed after the last clinician check, and are not yet checked again';
}
