// SLOT sharing
export function PartnerBanner(): null {
  return null;
}
