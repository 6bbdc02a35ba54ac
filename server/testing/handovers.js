export const offerPath = horse => `/horses/${horse.id}/handover`;

export const offerTo = (seller, {handle}, horse, includeRecords = false) =>
  seller.post(offerPath(horse), {handle, includeRecords});

export const accept = (buyer, horse) =>
  buyer.post(`${offerPath(horse)}/accept`);

/** Gives the Horse as its buyer then sees it. */
export async function handOver(seller, buyer, horse, includeRecords) {
  await offerTo(seller, buyer, horse, includeRecords);
  return accept(buyer, horse);
}
