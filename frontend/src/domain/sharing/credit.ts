/** Says who added a photo or a date: this person, or another member, by name where it is known. */
export function creditFor(isOwn: boolean, nickname: string | undefined): string {
  if (isOwn) return "Added by you";
  return nickname ? `Added by ${nickname}` : "Added by a partner";
}
