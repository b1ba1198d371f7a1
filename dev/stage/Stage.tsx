export default function Stage(): null {
  return null;
}
