import { useEffect, useState } from 'react';
import { describeReview } from '../../advice/describeReview';
import { provenance } from '../../guideline';
import { useServices } from '../../services/ServicesContext';

/** Returns the sentence on whether a clinician has checked the bundled data; empty until known. */
export function useReviewStatus() {
  const { hashText } = useServices();
  const [status, setStatus] = useState('');
  useEffect(() => {
    describeReview(provenance.clinicianReview, hashText).then(setStatus);
  }, [hashText]);
  return status;
}
