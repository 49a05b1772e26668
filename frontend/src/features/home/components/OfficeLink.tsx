/** In the phone app everybody sees the drivers' screens. */
export function OfficeLink() {
  return null;
}
