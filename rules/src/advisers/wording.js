export const VET_DISCLAIMER = 'Not a diagnosis; consult your vet';

export const CALL_YOUR_VET = 'This may be an emergency: call your vet now.';

export const NOT_AN_XRAY =
  'Picture received, but could not read as X-ray. Attach the radiograph itself, as your vet sent it, or a square-on photo that it fills.';

export const UNFIT_FOR_WORK =
  'A horse that is lame or unwell gets no training plan. Don’t ride, and call your vet. Once your vet agrees to work, ask again for a return to work.';

export const paragraphs = (...parts) => parts.filter(Boolean).join('\n\n');
