export const VET_DISCLAIMER = 'Not a diagnosis; consult your vet';

export const CALL_YOUR_VET = 'This may be an emergency: call your vet now.';

export const NOT_AN_XRAY =
  'Picture received, but could not read as X-ray. Attach the radiograph itself, as your vet sent it, or a square-on photo that it fills.';
